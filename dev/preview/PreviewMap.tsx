export const PreviewMap = null;
