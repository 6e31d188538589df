import { type Key, subKey } from './chance.ts';

const words = (text: string): string[] => text.split(' ');

/** Joins a first part to a second. Any run of indexes as long as the shorter list repeats neither part. */
function namer(firsts: string[], seconds: string[], joint: string): (key: Key, index: number) => string {
  const part = (parts: string[], key: Key, index: number): string => parts[((key >>> 1) + index) % parts.length] ?? '';
  return (key, index) => part(firsts, subKey(key, 1), index) + joint + part(seconds, subKey(key, 2), index);
}

export const placeName = namer(
  words(
    'Alder Sedge Mossle Lang Esker Dun Vane Pinder Orme Hather Garth Ashen Tarn Rush Lorn Kestre Drey ' +
      'Carrow Ulver Oster Nether Gorse Fenn Yarrow Skell Quarn Kelder Ivel Corve Brack Thorn Norr Marl Frith ' +
      'Elms Wether Rook Pell Ingle Hollin Birl',
  ),
  words('wick mere combe haven stead moor bridge holt gate thorpe march cliffe minster'),
  '',
);

export const horseName = namer(
  words(
    'Amber Quiet Northern Velvet Copper Distant Bold Winter Paper Hidden Salted Marble Idle Scarlet Hollow Nimble Tidal',
  ),
  words(
    'Lantern Verdict Compass Sonnet Harbour Gambit Thistle Ledger Parade Whistle Orchard Signal Rumour Anchor Kettle Mirage',
  ),
  ' ',
);

export const jockeyName = namer(
  words('A B C D E F G H J K L M N'),
  words('Tolvane Merrick Ashgill Corrow Denholt Farrant Gallimar Hexley Imbry Jessop Kerrane Lowick Nuttall'),
  ' ',
);

export const greyhoundName = namer(
  words('Ballyrook Kilfenn Droverhill Tullymarl Coolrush Sedgy Knockvane Glenpell Farloch Rathgorse Derrytarn'),
  words('Flash Molly Ace Pearl Rocket Jess Duke Spark Belle Chief Swift Dot Bandit'),
  ' ',
);

export const playerName = namer(
  words('Hugo Anton Kenji Emil Bruno Ilya Dario Goran Casper Jonas Felix'),
  words(
    'Varnek Oskarel Delmonti Brisquet Halvorin Tamaresu Quillard Zebrowin Marquelo Lindqvar Okanabe Prestovic Rennault',
  ),
  ' ',
);

export const CLUB_ENDINGS = words('United City Rovers Athletic Town Albion Wanderers');
export const CRICKET_ENDINGS = words('Herons Stags Comets Otters Falcons');
export const LEAGUES = ['Northern Premier Division', 'Coastal League', 'Lowland Cup'];

/** The same name always has the same selection id, as on the exchange. */
function selectionIdOf(name: string): number {
  let key = 0;
  for (let index = 0; index < name.length; index++) key = subKey(key, name.charCodeAt(index));
  return 100_000_000 + ((key >>> 0) % 900_000_000);
}

export function namedRunner(name: string): { selectionId: number; handicap: number; name: string } {
  return { selectionId: selectionIdOf(name), handicap: 0, name };
}
