/** On a phone, a screen keeps its size beneath another without being asked. */
export const KeepSizeWhenCovered = () => null;
