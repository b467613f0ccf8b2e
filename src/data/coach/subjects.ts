export const HAIR =
  'hair fringe curl wavy coily afro quiff pompadour cowlick crown part slick locs braids bun curtains';
export const CUTS =
  'haircut fade taper buzz crop crew mullet undercut mohawk caesar lineup hairline bald receding sideburns';
export const BEARD = 'beard stubble goatee mustache beardstache';
