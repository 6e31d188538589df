const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// expo-sqlite keeps its files in Documents/SQLite, which iOS backs up unless the folder is marked.
const MARK_FOLDER = `    var databases = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var keptOut = URLResourceValues()
    keptOut.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(keptOut)
`;

// Expo's fetch uses the shared cache, which may write a request to disk with its password or token.
const NO_CACHE = `    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)
`;

const AT_LAUNCH = `${MARK_FOLDER}${NO_CACHE}\n`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('The app delegate has no launch method in which to keep data private.');
    if (!contents.includes(AT_LAUNCH)) mod.modResults.contents = contents.replace(LAUNCH, (head) => head + AT_LAUNCH);
    return mod;
  });
