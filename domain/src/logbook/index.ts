export * from './caseEntry';
export * from './certificationGoal';
