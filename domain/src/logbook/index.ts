export * from './activityCredit';
export * from './caseEntry';
export * from './caseFile/formatCaseFile';
export * from './certificationGoal';
export * from './decimal';
