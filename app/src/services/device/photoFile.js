import { File } from 'expo-file-system';

// The camera and the image manipulator leave their output in the cache folder.

export const temporarySize = async (uri) => new File(uri).size;

export const discardTemporary = (uri) => new File(uri).delete();
