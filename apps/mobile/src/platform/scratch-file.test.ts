import { scratchFile } from './scratch-file.ts';

jest.mock('./ids.ts', () => ({ newId: () => 'id' }));
// The real file system, behind the names of Expo's module.
jest.mock('expo-file-system', () => {
  const fs = jest.requireActual('node:fs');
  const folder = fs.mkdtempSync(`${jest.requireActual('node:os').tmpdir()}/greenbook-`);
  class File {
    constructor(parent, name) {
      this.path = `${parent}/${name}`;
    }
    create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
    delete = () => fs.unlinkSync(this.path);
    open() {
      const descriptor = fs.openSync(this.path, 'r+');
      return {
        offset: 0,
        writeBytesSync(bytes) {
          this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
        },
        readBytesSync(length) {
          const bytes = new Uint8Array(length);
          this.offset += fs.readSync(descriptor, bytes, 0, length, this.offset);
          return bytes;
        },
      };
    }
  }
  return {
    File,
    FileMode: { ReadWrite: 'rw' },
    Paths: { cache: folder },
    removeEmptyCache: () => fs.rmdirSync(folder),
  };
});

test('what is put away reads back in any order, and leaves no file behind', () => {
  const put = scratchFile();
  const first = put(Uint8Array.of(1, 2, 3));
  const second = put(Uint8Array.of(4));
  expect([...first()]).toEqual([1, 2, 3]);
  const third = put(Uint8Array.of(5, 6));
  expect([[...third()], [...second()]]).toEqual([[5, 6], [4]]);
  expect(jest.requireMock('expo-file-system').removeEmptyCache).not.toThrow();
});
