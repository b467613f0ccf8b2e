export const Asset = {
  fromModule: (id) => ({
    // As in an Android release, where a bundled asset is a resource until it is copied out.
    uri: `assets_${id}`,
    downloadAsync: async () => ({ localUri: `file:///cache/asset-${id}` }),
  }),
};
