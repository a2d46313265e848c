/** Brands of medicines and health items, and active ingredients that `DRUG_ENDING_PATTERN` lacks. Normalised. */
export const HEALTH_WORDS = new Set(
  `aas addera advil aerolin alivium allegra anador annita apracur aradois aspirina atroveran benalet benegrip berotec
  biotonico buscofem buscopan cataflam centrum cialis cimegripe clearblue codeina coristina decongex diad diane doril
  dorflex dorilax dramin engov eno ensure enterogermina epocler estomazil euthyrox floratil gelol glifage glucerna
  histamin imecap lactopurga lavitan litio luftal melhoral merthiolate mounjaro multigrip naldecon neolefrin neosaldina
  neosoro novalgina nutren ozempic plasil polaramine postinor predsim propolis puran purga redoxon resfenol rinosoro
  ritalina rivotril salonpas selene sonrisal sorine strepsils tamarine tamisa torsilax tramadol tylenol valda venvanse
  viagra vick vonau voltaren xantinon yasmin zolpidem
  anticoncep antidepressivo cloridrato contraceptivo drageas generico geriatrica geriatrico glicemia glicose gravidez hcg
  hemorroida hipodermica hiv incontinencia injetavel intimo intima manip manipulacao manipulada manipulado medic nasal
  oftalmica oftalmico ovulacao prescricao sublingual vaginal xpe`.split(/\s+/),
);

/** The stems that international non-proprietary names share, in their Portuguese spelling. */
export const DRUG_ENDING_PATTERN =
  /^[a-z]{2,}(afila|azepam|azolam|azepina|azida|cilina|ciclina|ciclovir|conazol|dazol|dipino|fenaco|floxacin[oa]|formina|gestrel|lexina|metasona|micina|olol|opram|oxetina|oxicam|pramida|prazol|pril|profeno|sartana|semida|solona|statina|sterida|tadina|tiapina|tidina|tiroxina|tralina|triptilina|faxina|peridona|pentina)$/;
