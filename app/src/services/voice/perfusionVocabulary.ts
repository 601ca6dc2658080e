const TERMS_BY_TOPIC = {
  societies: ['AmSECT', 'STS', 'ELSO', 'EACTS', 'ABCP'],
  support: ['CPB', 'cardiopulmonary bypass', 'ECMO', 'VA ECMO', 'VV ECMO', 'ECPR', 'IABP', 'LVAD', 'Impella'],
  circuit: ['perfusionist', 'oxygenator', 'cardiotomy', 'hemoconcentrator', 'autologous priming', 'VAVD'],
  cannulation: ['cannula', 'cannulation', 'decannulation', 'bicaval', 'axillary', 'femoral', 'cross-clamp'],
  anticoagulants: ['heparin', 'protamine', 'bivalirudin', 'argatroban', 'antithrombin', 'tranexamic acid'],
  coagulation: ['ACT', 'aPTT', 'anti-Xa', 'HIT', 'TEG', 'ROTEM', 'thrombocytopenia', 'fibrinogen'],
  cardioplegia: ['cardioplegia', 'del Nido', 'Buckberg', 'Custodiol', 'antegrade', 'retrograde'],
  bloodGas: ['alpha-stat', 'pH-stat', 'sweep gas', 'FiO2', 'PaCO2', 'SvO2', 'DO2', 'hematocrit', 'lactate'],
  temperature: ['DHCA', 'circulatory arrest', 'hypothermia', 'normothermia', 'rewarming', 'nasopharyngeal'],
  physiology: ['hemodilution', 'hemolysis', 'ultrafiltration', 'vasoplegia', 'recirculation', 'NIRS'],
};

/** Terms that the recognizer should prefer. iOS accepts at most 100. */
export const PERFUSION_VOCABULARY = Object.values(TERMS_BY_TOPIC).flat();
