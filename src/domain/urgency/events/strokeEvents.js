import { BE, CANNOT, DETERMINER, SIDE } from '../../text/wordClasses.js';
import { createDrugPair, SUMMONED, SUSPECTED } from './signWords.js';

export const STROKE_EVENTS = [
  {
    reason: 'Stroke signs',
    phrases: `code stroke, stroke alert|code|call|symptoms|signs|like, having a stroke,
      acute|new|${SUSPECTED} stroke|cva|tia, signs|symptoms|s/s of? a? stroke|cva|tia,
      fast|befast positive|+ ve?, thunderclap, worst headache of|ever,

      facial|face|mouth ${BE}? droop|drooping|droopy|drooped|dropped, droop|drooping * face|mouth,
      new|sudden facial weakness|asymmetry, slurring, slurred|garbled ${DETERMINER}? speech|words,
      speech|words ${BE}? now|suddenly|all? slurred|garbled|jumbled,
      sudden|suddenly|now * ${CANNOT} to? lift|move|speak|see|talk, blown pupil,
      ${SIDE} side|arm|leg ${BE}? suddenly|now weak|flaccid|numb, sided weakness is? new,
      new|sudden onset? ${SIDE}? side|sided|arm|leg? weakness|aphasia|hemiparesis|hemiplegia`,
    pairs: [
      {
        subjects: 'face|facial|mouth|smile',
        predicates: `lopsided|crooked|uneven|asymmetric|asymmetrical|twisted|sagging|droop|drooping,
          pulled|pulling|dropped to|on the? ${SIDE}`,
      },
      {
        subjects: `${SIDE} arm|leg|side|sided|hand|grip, rue|lue|rle|lle`,
        predicates: `flaccid|floppy|neglect|paralyzed|paralysed, ~drift, ${CANNOT} to? lift|move|feel,
          went|gone|suddenly|newly weak|numb|dead|limp|clumsy|heavy,
          sudden|new onset? weakness|numbness`,
      },
      {
        subjects: `speech|aphasia|aphasic|dysphasia|dysphasic|dysarthria, word finding,
          loss|lost of? vision|sight, vision|visual loss, severe headache`,
        predicates: 'sudden|suddenly|acute|acutely|newly|gibberish, new onset',
      },
      { subjects: 'words', predicates: `${CANNOT}|struggling|trouble to? ~get|find|form` },
      {
        subjects: 'pupil|pupils',
        predicates: 'unequal|fixed|blown|nonreactive|unreactive, non|not reactive|reacting',
      },
      { subjects: 'stroke team|reg|registrar|nurse', predicates: SUMMONED },
      createDrugPair('thrombolysis|tenecteplase|tnk'),
    ],
    otherSenses: 'speech therapy|therapist|pathology|path, face mask|cloth',
    routinePhrases: `residual|baseline|longstanding ${SIDE}? sided?, is at? baseline, at baseline,
      unchanged, is|remains unchanged, as before, from an|his|her? old|previous|prior`,
  },
];
