import createIconSet from '@expo/vector-icons/createIconSet';
export default createIconSet(require('./glyphs.json'), 'ionicons', require('./icons.ttf'));
