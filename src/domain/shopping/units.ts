import { normalizeForSearch } from "../text";

/** Each line is one unit. Every spelling is stored as the first, which is its symbol. */
const MEASURE_SPELLINGS = [
  "l lt ltr litre litres liter liters litro litros litri litr litry litra litrów",
  "ml millilitre millilitres milliliter mililitros millilitri",
  "cl",
  "dl",
  "kg kgs kilo kilos kilo's kilogram kilograms kilogramm kilogramme kilogrammes kilogramy kilogramów chilo",
  "g gr gram grams gramm gramme grammes gramo gramos grammo grammi gramy gramów",
  "dag dkg deko",
  "lb lbs",
  "oz",
];

/** Each line is one unit. These are stored as typed, because their spelling depends on language and number. */
const COUNT_SPELLINGS = [
  "pc pcs piece pieces stück stk st pièce pièces ud uds unidad unidades pz pezzo pezzi stuk stuks szt sztuka sztuki sztuk",
  "pack packs packet packets packung packungen päckchen pck pkg paquet paquets paquete paquetes pacco pacchi confezione confezioni conf pak pakken pakje pakjes op opak opakowanie opakowania opakowań paczka paczki paczek",
  "bottle bottles flasche flaschen fl bouteille bouteilles botella botellas bottiglia bottiglie fles flessen butelka butelki butelek",
  "can cans tin tins dose dosen canette canettes lata latas lattina lattine blik blikken blikje blikjes puszka puszki puszek",
  "box boxes kiste kisten kasten schachtel schachteln boîte boîtes caja cajas scatola scatole doos pudełko pudełka pudełek",
  "jar jars glas gläser pot pots bocal bocaux bote botes tarro tarros vasetto vasetti barattolo barattoli potten potje potjes słoik słoiki słoików",
  "bag bags beutel tüte tüten sachet sachets bolsa bolsas busta buste sacchetto sacchetti zak zakken zakje zakjes torebka torebki torebek",
  "bunch bunches bund botte bottes manojo manojos mazzo mazzi bos bosje bosjes pęczek pęczki pęczków",
  "slice slices scheibe scheiben tranche tranches loncha lonchas fetta fette plak plakken plaster plastry plastrów",
  "roll rolls rolle rollen rouleau rouleaux rollo rollos rotolo rotoli rol rolka rolki rolek",
  "tub tubs becher",
  "carton cartons karton kartons brique briques brik briks",
  "loaf loaves",
  "pint pints",
  "gallon gallons gal",
  "pound pounds pfund pond",
  "etto etti",
  "ons",
  "dozen dutzend douzaine douzaines docena docenas dozzina dozzine dozijn",
];

function indexSpellings(lines: readonly string[]): Map<string, string> {
  return new Map(
    lines.flatMap((line) => {
      const [firstSpelling = "", ...otherSpellings] = line.split(" ");
      return [firstSpelling, ...otherSpellings].map((text) => [normalizeForSearch(text), firstSpelling]);
    }),
  );
}

const SYMBOL_BY_SPELLING = indexSpellings(MEASURE_SPELLINGS);
const KEY_BY_SPELLING = indexSpellings([...MEASURE_SPELLINGS, ...COUNT_SPELLINGS]);

function normalizeSpelling(text: string): string {
  return normalizeForSearch(text).replace(/\.$/, "");
}

/** Returns the unit to store for `word`, or undefined when it is no common unit in any language. */
export function recognizeUnit(word: string): string | undefined {
  const spelling = normalizeSpelling(word);
  return KEY_BY_SPELLING.has(spelling) ? (SYMBOL_BY_SPELLING.get(spelling) ?? word) : undefined;
}

/** Equal for two spellings of one unit, such as "pack" and "Packs". */
export function getUnitKey(unit = ""): string {
  const spelling = normalizeSpelling(unit);
  return KEY_BY_SPELLING.get(spelling) ?? spelling;
}
