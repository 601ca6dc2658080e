function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const STOP_WORDS = createWordSet(`
  a about actually after again all also always am an and another any anyone anything are aren around as at be
  because been before being between both but by came can cannot come comes coming could did didn do does doesn
  doing don done down during each either else even ever every exactly explain for from get gets getting go goes
  going gone got had happen happens has have having he hello help her here hey hi him his how i if in into is isn
  it its just kind know let like look looking looks many may me mean means might more most much must my need
  needed needs no nor not now of off ok okay on once one only onto or other our ours out over own per please
  really remind s said same say says shall she should shouldn show so some someone something still such summarize
  supposed tell than thank thanks that the their them then there these they thing things this those through to
  too uh um under until up upon us versus very via vs want wants was we well were what whats when where whether
  which while who whom whose why will with within without won would yet you your
`);

/** Words that frame a question without naming its subject. They affect ranking, but never select a source. */
export const GENERIC_WORDS = createWordSet(`
  above acceptable adequate adult advice aim allowed amount approach appropriate avoid bad below best better big
  cardiac case change check choose common consider correct current cutoff day difference dose drop evidence fall
  fast first follow frequency give given goal good guidance guideline handle high higher hold hospital hour ideal
  increase item keep level limit long low lower maintain make management maximum minimum minute new normal number
  often operation optimal option patient perform perfusionist policy practice prefer procedure protocol put quickly
  range rate recommend recommendation reduce require right rise routine rule run safe second set standard start
  step stop strategy surgery take target team threshold time treat treatment try typical use used usual value way
  work adjust ask cause detail different duration early important info information interval issue late list manage
  method next overview plan precaution problem process question reason sign situation size technique therapy tip
  troubleshoot upper useful pt pts repeat extra guided based today tomorrow tonight suddenly think find last
  minimize actual ahead already away back bit bring close couple deal enough fine fix great leave little middle
  never possible pretty safely see seem soon stay stuck sure totally touch turn twice wait worry wrong
`);

/** Forms of perfusion concepts that are also everyday words. They mark a question as clinical only in capitals. */
export const AMBIGUOUS_WORDS = createWordSet(`
  act acting acts ai ar arch bis bypass chatter ci circuit circuits clamp cp crit hit hits map maps neo pa prime
  primed primes priming rap retro retrograde sweep tee toe va vent venting crank drain k pe ra swan stroke separate
  separation sugar termination ventilation balloon cone ct af oi lima religious
`);
