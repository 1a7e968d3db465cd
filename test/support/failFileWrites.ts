/** Makes the second write to the next export file throw `message`. */
export function failFileWrites({ fileSystem }, message) {
  const { createExportFile } = fileSystem;
  jest.spyOn(fileSystem, 'createExportFile').mockImplementationOnce((fileName) => {
    const file = createExportFile(fileName);
    const writeBytes = jest.fn(() => {
      throw new Error(message);
    });
    return { ...file, writeBytes: writeBytes.mockImplementationOnce(file.writeBytes) };
  });
}
