// The chat UI imports React Native's Blob by its path.
export default Blob;
