export const loadAsync = async () => {};
export const isLoaded = () => true;
