export const DRAWINGS = ['Answer', 'Family', 'Scene', 'Style', 'Turn', 'Welcome'].map(
  (kind) => `${kind}Drawing`,
);
