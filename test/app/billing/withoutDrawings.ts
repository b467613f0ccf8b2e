// Imported first. The paywall has nine drawings, which are slow under Jest and decide nothing here.
jest.mock('@/components/drawings/FamilyDrawing', () => ({ FamilyDrawing: () => null }));
jest.mock('@/components/drawings/SceneDrawing', () => ({ SceneDrawing: () => null }));
jest.mock('@/components/drawings/StyleDrawing', () => ({ StyleDrawing: () => null }));
