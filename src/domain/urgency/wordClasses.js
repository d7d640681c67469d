// Slots that several event tables share. `text/vocabulary.js` describes the syntax.
export const DETERMINER = 'his|her|their|the|my';
export const BE = 'is|was|are|were|has|have|had|feels|felt|looks|became|went|getting|keeps|kept';
export const SIDE = 'left|right|l|r|one|1';
export const UNABLE = 'unable|cannot|cant|couldnt|wont|difficult|hard';
export const CANNOT = 'unable|cannot|cant|couldnt';
export const ENLARGING = 'expanding|enlarging|growing|ballooning, getting|got bigger|larger';
export const CYANOTIC = 'blue|bluish|dusky|cyanosed|cyanotic|grey|gray|purple';
