// In a browser the image manipulator's output is a blob URL.

export const temporarySize = async (uri) => (await (await fetch(uri)).blob()).size;

export const discardTemporary = (uri) => URL.revokeObjectURL(uri);
