// One concept a line: its name, then its equivalent forms, then after ">" the names of broader concepts.
// Plurals, letter case, hyphens, subscripts and British spelling need no entry. Model-written.

/** Concepts that mark a question as clinical. */
export const PERFUSION_CONCEPTS = `
cpb, cardiopulmonary bypass, cardio pulmonary bypass, bypass, on pump, on the pump, pump run, extracorporeal circulation, ecc
heart lung machine, hlm, bypass machine, pump console, stockert > cpb
ecmo, extracorporeal membrane oxygenation, extra corporeal membrane oxygenation, ecls, extracorporeal life support, extracorporeal support, ekmo, eck mo
vv, venovenous, v v > ecmo
va, venoarterial, v a > ecmo
ecpr, e cpr, extracorporeal cpr, extracorporeal cardiopulmonary resuscitation > ecmo, cpr
cpr, cardiopulmonary resuscitation, resuscitation, chest compression, cardiac arrest, code blue
miecc, minimally invasive extracorporeal circuit, minimally invasive extracorporeal circulation, mini bypass, mini circuit, mecc
differential hypoxemia, differential hypoxia, harlequin, north south, dual circulation > hypoxemia
recirculation
perfusion
anticoagulation, anticoag, blood thinner
heparin, ufh, unfractionated heparin, heparinize, heparinization, hep > anticoagulation
lmwh, low molecular weight heparin, enoxaparin, lovenox > anticoagulation
act, activated clotting time, activated coagulation time, clotting time, a c t, hemochron > anticoagulation
hdr, heparin dose response, hepcon, hms > heparin
antithrombin, at3, at 3, atiii, at iii, antithrombin iii, antithrombin 3, thrombate, at deficiency
hit, hitt, heparin induced thrombocytopenia, pf4, heparin allergy, allergic to heparin
bivalirudin, bival, angiomax, angiox > dti, anticoagulation
argatroban > dti, anticoagulation
dti, direct thrombin inhibitor
protamine > reversal
antixa, antifactor xa, xa, anti 10a, anti 10 a, anti ten a > anticoagulation
aptt, ptt, partial thromboplastin time, activated partial thromboplastin time > anticoagulation
inr, international normalized ratio, prothrombin time
warfarin, coumadin > anticoagulation
doac, noac, apixaban, eliquis, rivaroxaban, xarelto, dabigatran > anticoagulation
antiplatelet, dapt, p2y12
clopidogrel, plavix > antiplatelet
ticagrelor, brilinta > antiplatelet
prasugrel, effient > antiplatelet
aspirin, asa, acetylsalicylic acid > antiplatelet
viscoelastic, teg, rotem, thromboelastography, thromboelastometry, thromboelastogram, quantra > point of care
antifibrinolytic
txa, tranexamic acid, tranexamic, cyklokapron > antifibrinolytic
eaca, aminocaproic acid, aminocaproic, amicar > antifibrinolytic
desmopressin, ddavp
pcc, prothrombin complex concentrate, kcentra
factor viia, factor vii, factor 7, rfviia, novoseven
coagulopathy, coag, coagulation
transfusion, transfuse, blood product, give blood, hang blood
rbc, prbc, red cell, red blood cell, packed cell, packed red blood cell, packed red cell, erythrocyte, banked blood > transfusion
ffp, fresh frozen plasma > transfusion
cryoprecipitate, cryo > transfusion, fibrinogen
fibrinogen
platelet, plt, thrombocyte
mtp, massive transfusion > transfusion
blood conservation, pbm, patient blood management, blood saving, conserve blood, save blood
jehovah witness, jehovah, jw, bloodless, refuse blood, decline blood, refuse transfusion, decline transfusion, blood refusal, religious
cell saver, cellsaver, cell salvage, autotransfusion, auto transfusion, blood salvage, ics
anh, acute normovolemic hemodilution, normovolemic hemodilution > hemodilution
hemodilution, dilutional
rap, retrograde autologous prime, autologous prime > prime
hematocrit, hct, crit, hemoglobin, hgb, hb
anemia, anemic > hematocrit
erythropoietin, epo, esa, erythropoiesis stimulating agent
hemolysis, hemolyze, hemolytic, plasma free hemoglobin, free hemoglobin, pfhb, hemoglobinuria
sickle cell, sickle, hbs, scd, hemoglobin s
cold agglutinin, agglutinin, cold antibody
thrombosis, thrombus, thrombi, clot
cardioplegia, plegia, plege, pleg, cardioplegic, cpg, cp, arrest the heart > myocardial protection
myocardial protection, myocardial preservation, cardioprotection, protect the heart
del nido, delnido, nido, del neato, del nito, del needo, dell needo > cardioplegia, myocardial protection
htk, custodiol, bretschneider, histidine tryptophan ketoglutarate > cardioplegia, myocardial protection
buckberg, blood cardioplegia, blood plegia > cardioplegia, myocardial protection
microplegia, miniplegia > cardioplegia, myocardial protection
hot shot, hotshot, terminal warm, warm reperfusion > cardioplegia, myocardial protection
antegrade, anterograde
retrograde, retro
coronary sinus > retrograde
cross clamp, crossclamp, xclamp, x clamp, xc, axc, aortic clamp > clamp
clamp
circulatory arrest, circ arrest, dhca, hca, mhca, tca, deep hypothermic circulatory arrest, hypothermic circulatory arrest
acp, sacp, ascp, antegrade cerebral perfusion, selective cerebral perfusion > brain
rcp, retrograde cerebral perfusion > brain
nirs, near infrared spectroscopy, cerebral oximetry, cerebral oximeter, cerebral saturation, cerebral sat, head sat, brain sat, rso2, invos > brain
bis, bispectral index
eeg, electroencephalogram, electroencephalography > brain
rewarming > temperature, warm
hypothermia, hypothermic, ttm, targeted temperature management > temperature, cooling
hyperthermia, hyperthermic, overheat, overheated, fever, febrile, pyrexia > temperature, rewarming
normothermia, normothermic > temperature
malignant hyperthermia, mh
nasopharyngeal, nasopharynx, np
heater cooler, hcu, heater cooler unit, cooler heater, 3t
mycobacterium, mycobacteria, chimaera, ntm
blood gas, blood gases, abg, vbg, arterial blood gas, arterial blood gases
alpha stat, alphastat, α stat > blood gas
ph stat, phstat > blood gas
co2, carbon dioxide, paco2, pco2, partial pressure of carbon dioxide
pao2, po2, partial pressure of oxygen, oxygen tension, hyperoxia, hyperoxemia > oxygen
pf ratio, p f, p f ratio, pao2 fio2, pao2 fio2 ratio > pao2, fio2
fio2, fdo2, oxygen fraction, fraction of inspired oxygen > oxygen
svo2, sv o2, mixed venous, venous saturation, venous sat, venous oxygen saturation, mixed venous saturation, mixed venous oxygen saturation, scvo2 > saturation
do2, do2i, oxygen delivery, o2 delivery, delivery of oxygen, gdp, goal directed perfusion
vo2, oxygen consumption
hypercapnia, hypercarbia, hypercapnic > co2
hypocapnia, hypocarbia > co2
hypoxemia, hypoxia, hypoxic, hypoxemic, desaturation, desat > oxygen
acidosis, acidotic, acidemia, base deficit, base excess
alkalosis, alkalotic
lactate, lactic, hyperlactatemia
bicarbonate, bicarb, hco3, nahco3
hyperkalemia, hyperkalemic, high potassium, high k > potassium
hypokalemia, low potassium, low k > potassium
hypocalcemia > calcium
hypercalcemia > calcium
hyponatremia, low sodium > sodium
hypernatremia, high sodium > sodium
hypomagnesemia > magnesium
hypermagnesemia > magnesium
hypovolemia, hypovolemic
hypervolemia, fluid overload, volume overload
hyperglycemia, hyperglycemic > glucose
hypoglycemia > glucose
sweep, sweep gas, gas flow
oxygenator, oxy, membrane lung, artificial lung
arterial outlet, arterial outflow, oxygenator outlet, blood leaving the oxygenator
transmembrane pressure, delta p, pressure drop
circuit
prime
reservoir, cardiotomy
suction, sucker
centrifugal, centrimag, rotaflow, cone, biopump
roller pump, roller head, raceway
occlusion, occlusive
arterial filter, arterial line filter, alf
vavd, vacuum assisted venous drainage, vacuum assisted drainage, vacuum assist, assisted drainage > vacuum, drainage
chatter, chugging, suck down, suckdown > drainage
ultrafiltration, hemoconcentrator, hemoconcentration, hemofilter, hemofiltration, uf, cuf
muf, muff, modified ultrafiltration > ultrafiltration
zbuf, z buf, zero balance ultrafiltration > ultrafiltration
dialysis, hemodialysis, crrt, cvvh, cvvhd, cvvhdf, rrt, renal replacement therapy, continuous renal replacement therapy > kidney
plasmapheresis, plasma exchange, plex
ckd, chronic kidney disease, esrd, end stage renal disease > kidney
aki, acute kidney injury, kidney injury, renal failure, kidney failure, renal injury > kidney
cannula, cannulae, cannulation, cannulate, canula
decannulation, decannulate > cannula
femoral, fem, groin, sfa, cfa
axillary, subclavian
jugular, ij, rij
dual lumen, double lumen, avalon
distal perfusion, dpc, distal perfusion catheter, distal perfusion cannula, reperfusion cannula, leg perfusion, backflow cannula > limb
ischemia, ischemic
svc, superior vena cava
ivc, inferior vena cava
aorta, aortic
arch
dissection
vent
lv, left ventricle, left ventricular, left heart
rv, right ventricle, right ventricular, right heart
pulmonary artery, pa, swan, swan ganz
right atrium, right atrial, ra
plsvc, lsvc, left svc, left superior vena cava > svc
pfo, patent foramen ovale
asd, atrial septal defect
vsd, ventricular septal defect
pulmonary embolism, pe, pulmonary embolus > embolism
pte, pulmonary thromboendarterectomy, pulmonary endarterectomy, cteph
left heart bypass, lhb
taaa, thoracoabdominal, thoraco abdominal > aorta
csf, cerebrospinal fluid, spinal fluid, lumbar drain, spinal drain
stroke, cva > brain
heart transplant, oht, htx, heart tx
lung transplant, ltx, lung tx
pulmonary hypertension, phtn, pah
air embolism, air embolus, air emboli, gas embolism, gas emboli, gme, gaseous microemboli > air, embolism
embolism, emboli, embolus, embolic
deairing, deair > air
air lock, airlock > air
mcs, mechanical circulatory support, mechanical support, circulatory support
vad, ventricular assist device, assist device > mcs
lvad, left ventricular assist device, heartmate, hm3, l vad > vad, mcs
rvad, right ventricular assist device, protek duo, protekduo > vad, mcs
balloon > iabp
iabp, intra aortic balloon pump, intraaortic balloon pump, intra aortic balloon, balloon pump, counterpulsation > mcs
impella, microaxial pump, pvad > mcs
cabg, coronary artery bypass graft, coronary artery bypass, coronary bypass
opcab, off pump, beating heart
avr, savr, aortic valve replacement
mvr, mitral valve replacement, mitral valve repair
tavr, tavi, transcatheter aortic valve replacement, transcatheter aortic valve, transcatheter valve
aortic stenosis, severe as
aortic regurgitation, aortic insufficiency, ai, ar, leaky aortic valve, incompetent aortic valve
mics, minimally invasive, port access, mini mitral, minithoracotomy
resternotomy, redo sternotomy, reoperation, reoperative > redo
nrp, normothermic regional perfusion
dcd, donation after circulatory death
hipec, hyperthermic intraperitoneal chemotherapy, heated chemotherapy, heated chemo, hot chemo > chemotherapy
chemotherapy, chemo, cytotoxic, mitomycin, cisplatin, oxaliplatin, melphalan
tee, toe, transesophageal echocardiography, transesophageal echo, echocardiography, echocardiogram
ecg, ekg, electrocardiogram
map, mean arterial pressure, perfusion pressure, blood pressure, bp, mean pressure
cvp, central venous pressure
svr, systemic vascular resistance
cardiac index, ci, flow index, cardiac output > flow
ef, lvef, ejection fraction
lap, left atrial pressure
pvr, pulmonary vascular resistance
etco2, end tidal > co2
bsa, body surface area
hypotension, hypotensive > pressure
circulatory collapse, cardiovascular collapse > hypotension, reaction
vasoplegia, vasoplegic, vasodilatory shock, low svr > hypotension
vasopressor, pressor, vasoconstrictor
phenylephrine, neosynephrine, neo > vasopressor
norepinephrine, noradrenaline, levophed, levo, norepi > vasopressor
epinephrine, adrenaline, epi > vasopressor
vasopressin > vasopressor
hydroxocobalamin, cyanokit, b12
inotrope, inotropic
nitric oxide, ino, inhaled no
volatile anesthetic, isoflurane, sevoflurane, sevo, vaporizer, anesthetic gas
furosemide, frusemide, lasix
lidocaine, lignocaine
mannitol, osmitrol
steroid, corticosteroid, methylprednisolone, solumedrol, dexamethasone, decadron
epoprostenol, flolan, veletri, prostacyclin
nitroglycerin, ntg, gtn, glyceryl trinitrate
cangrelor, kengreal > antiplatelet
tirofiban, aggrastat > antiplatelet
albumin, colloid
crystalloid, plasmalyte, plasma lyte, normosol, lactated ringer, hartmann
fibrillation, vf, vfib, v fib
ards, acute respiratory distress syndrome, respiratory failure
cardiogenic shock
postcardiotomy, post cardiotomy
anaphylaxis, anaphylactic, anaphylactoid > reaction
kidney, renal
bleeding, bleed, hemorrhage, blood loss, oozing
potassium, k
glucose, sugar, blood sugar, glycemic, bg, bgl
drainage, drain, venous return
weaning, separation, come off, coming off, trial off, turndown, termination
artery, arterial
vein, venous
contraindication, exclusion > indication
distension, distention, distended
ventilation, ventilator, ventilatory, vent days, vent settings
antibiotic, antimicrobial, cefazolin, ancef
hand crank, handcrank, crank
prebypass, pre bypass, pre cpb > cpb
ecpella, ecmella > impella, ecmo
cardiohelp, cardio help > ecmo
tandemheart, tandem heart > mcs
tah, total artificial heart, syncardia > mcs
evlp, ex vivo lung perfusion > lung
vvb, venovenous bypass > liver
prp, platelet rich plasma, platelet gel > platelet
catheterization laboratory, cath lab, catheter lab, catheter laboratory
pci, percutaneous coronary intervention
lead extraction, laser lead
fhr, fetal heart rate > pregnancy
mri, magnetic resonance imaging > imaging
computed tomography, ct, cat scan > imaging
dvt, deep vein thrombosis, deep venous thrombosis > thrombosis
dic, disseminated intravascular coagulation > coagulopathy
ldh, lactate dehydrogenase > hemolysis
vti, velocity time integral
lvot, left ventricular outflow tract
pcwp, wedge pressure, pulmonary capillary wedge pressure
pulsatility index, pi event
peep, positive end expiratory pressure > ventilation
oxygenation index, oi
pphn, persistent pulmonary hypertension of the newborn > pulmonary hypertension, neonate
cdh, congenital diaphragmatic hernia > neonate
rosc, return of spontaneous circulation > cpr
ohca, out of hospital cardiac arrest > cpr
afib, a fib, af, atrial fibrillation
lvh, left ventricular hypertrophy
lima, ima, internal mammary
intracranial hemorrhage, ich, ivh, intraventricular hemorrhage, head bleed, brain bleed > bleeding, brain
ebv, estimated blood volume
vco2, co2 production, carbon dioxide production > co2
oncotic pressure, colloid osmotic pressure, colloid oncotic pressure
citrate, acd, acda
methylene blue, meth blue
elso, extracorporeal life support organization
sts, society of thoracic surgeons
eacts
amsect, american society of extracorporeal technology
`;

/** Synonyms that also occur outside perfusion. */
export const GENERAL_CONCEPTS = `
pediatric, peds, pedi, child, children, kid, congenital
neonate, neonatal, newborn, infant, baby > pediatric
pregnancy, pregnant, obstetric, parturient, fetal, fetus
obesity, obese, bariatric, overweight, bmi
age, elderly, old, older, geriatric
urine, urinary, uop, diuresis, oliguria, pee > kidney
liver, hepatic
brain, cerebral, neurologic, neurological, neuro, cns
lung, pulmonary
cardiac, heart
limb, leg, foot, pedal, extremity
calcium, ica, cacl2
magnesium, mag, mgso4
sodium, na
oxygen, o2
saturation, sat, spo2, sao2
temperature, temp
cooling, cold > temperature
warm, hot > temperature
air, bubble
vacuum, vac
flow, lpm
pressure
blood
pump
unloading, decompression, decompress
initiation, go on, going on, commence
reversal, reverse, neutralize, antidote
resistance, resistant
reaction, allergy, allergic
indication, criteria, criterion, candidate, candidacy, eligibility, eligible, qualify
protection, protect, prevent, prevention, prophylaxis
failure, fail, malfunction, broken, dies, died
changeout, change out, exchange, swap, replace
power, electricity, electrical
outage, blackout, power failure, power loss, power cut, lose power > power
disinfection, clean, decontaminate, sanitize
transport, transfer
handoff, handover, hand off, hand over, sign out
documentation, charting, record
setup, set up, assemble
preoperative, preop, pre op, pre operative
postoperative, postop, post op, post operative
intraoperative, intraop, intra op, intra operative
icu, intensive care, cticu, cvicu
operating room, theater
point of care, poc, poct
quality control, qc
redo
intravenous, iv
residual, leftover
alarm, alert
sensor, detector
kg, kilo, kilogram
french, fr
rpm, revolutions per minute
checklist, check list
imaging, scan, scanner, radiology
emr, ehr, electronic medical record, electronic health record, electronic record > documentation
uninterruptible power supply > power
inline, in line
abdomen, abdominal, belly
disposal, dispose, discard, throw away, thrown away
spill, spillage
expiry, expire, expiration, shelf life
height, tall
weight, weigh
calculation, calculate, work out, formula
error, mistake
emergency, emergent, urgent, crash
infection, sepsis, septic, septicemia, bacteremia
immunosuppression, immunocompromised
mortality, death, dying
restrictive, conservative
laboratory, lab
infusion, infuse, drip, gtt
dose, dosage, redose
difference, gradient
maximum, max, ceiling
minimum, lowest, nadir
target, goal
threshold, trigger
fast, faster, speed, quickly
`;
