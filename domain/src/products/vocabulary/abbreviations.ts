/**
 * Point-of-sale abbreviations of the words in kinds.ts. The readings after `=` are separated by `/`, likeliest first;
 * the following words choose among them, as in "SAB PO" and "SAB LUX".
 */
export const ABBREVIATIONS = `
  a=acucar/arroz abac=abacaxi/abacate abob=abobora/abobrinha abobr=abobrinha abs=absorvente abso=absorvente
  absor=absorvente absorv=absorvente ac=acucar acend=acendedor ach=achocolatado acho=achocolatado achoc=achocolatado
  achoco=achocolatado achocol=achocolatado acu=acucar acuc=acucar adoc=adocante adoca=adocante ag=agua agu=agua
  aguard=aguardente alc=alcool alf=alface alim=alimento alm=almondega almond=almondega alum=aluminio alv=alvejante
  alvej=alvejante am=amaciante amac=amaciante amaci=amaciante amant=amanteigado amc=amaciante amen=amendoim
  amend=amendoim amer=americana antis=antisseptico antisep=antisseptico antisept=antisseptico antiseptico=antisseptico
  antissep=antisseptico antitransp=antitranspirante antsep=antisseptico ap=aparelho apar=aparelho aperit=aperitivo
  apres=apresuntado arom=aromatizador aromat=aromatizador arr=arroz arro=arroz arz=arroz assad=assadura/assadeira
  av=aveia az=azeite/azeitona aze=azeite azei=azeite/azeitona azeit=azeitona/azeite azt=azeitona/azeite azte=azeite
  azton=azeitona b=barra/bebida/batata/banana/biscoito bac=bacon/bacalhau bacalh=bacalhau balinha=bala ban=banana
  bana=banana bar=barra barb=barbear barba=barbear bat=batata bata=batata bb=bebida bcto=biscoito beb=bebida bebi=bebida
  bet=beterraba bi=biscoito bicarb=bicarbonato biol=biologico bisc=biscoito bisco=biscoito bisn=bisnaguinha bist=bisteca
  bisteq=bisteca bloq=bloqueador bol=bolacha/bolo bolac=bolacha bomb=bombom bov=bovino/bovina br=barra brig=brigadeiro
  broc=brocolis brocoli=brocolis bsc=biscoito buc=bucal burger=hamburguer burguer=hamburguer c=creme cab=cabelo/cabotia
  cach=cachaca caf=cafe cald=caldo canj=canjica cap=capsula/capilar capp=cappuccino cappucino=cappuccino caps=capsula
  capuccino=cappuccino carv=carvao cast=castanha cat=ketchup catch=ketchup catchup=ketchup ceb=cebola
  cebol=cebola/cebolinha cen=cenoura ceno=cenoura cer=cereal cere=cereal cerea=cereal cerv=cerveja cev=cerveja
  ch=chocolate/cha champ=champignon/champanhe champagne=champanhe chant=chantilly chic=chiclete chicl=chiclete
  chiclets=chiclete chim=chimarrao chin=chinelo/chineque cho=chocolate choc=chocolate choco=chocolate chocol=chocolate
  chocot=chocotone chocottone=chocotone cig=cigarro co=condicionador cob=cobertura cobert=cobertura cocktail=coquetel
  cog=cogumelo colh=colher colon=colonia color=colorau/coloracao comp=composto cond=condicionador/condensado/condimento
  conden=condensado condic=condicionador condim=condimento conf=confeito cong=congelada cons=conserva cont=contra
  cook=cookie cora=coracao cost=costela cox=coxao/coxa/coxinha cp=copo cr=creme cra=cracker crac=cracker crack=cracker
  craker=cracker cre=creme crem=creme crist=cristalizada cristal=cristalizada crm=creme cv=cerveja cx=coxa/coxao dc=doce
  dce=doce den=dental/dente dent=dental/dente deo=desodorante des=desodorante/desinfetante desc=descartavel
  descart=descartavel deseng=desengordurante desf=desinfetante desid=desidratada/desidratado desin=desinfetante
  desinf=desinfetante deso=desodorante desod=desodorante/desodorizador desodor=desodorante/desodorizador det=detergente
  dete=detergente deterg=detergente dsd=desodorante dsf=desinfetante dt=detergente dtl=dental edp=perfume edt=perfume
  emp=empanado empan=empanado ener=energetico energ=energetico enx=enxaguante enxag=enxaguante enxg=enxaguante
  erv=ervilha ervi=ervilha esc=escova esco=escova esm=esmalte esp=esponja/espaguete/especiaria/espumante espa=espaguete
  espag=espaguete espagueti=espaguete espaguetinho=espaguete espec=especiaria espon=esponja esponj=esponja
  espum=espumante ess=essencia ext=extrato extr=extrato extrat=extrato f=farinha/feijao/file far=farinha fari=farinha
  farin=farinha faro=farofa farof=farofa fd=fralda fda=fralda fei=feijao feij=feijao feija=feijao
  fer=fermento/fermentado ferm=fermento/fermentado fermen=fermento/fermentado ferment=fermento/fermentado
  fettucine=fettuccine fetuccine=fettuccine fg=frango fgo=frango fil=file/filtro filet=file filt=filtro fj=feijao
  fjo=feijao fl=file/folha floc=flocao/floco form=forma/formula fosf=fosforo fr=frango/frances/fralda fra=fralda/frango
  fral=fralda frald=fralda fran=frango/frances franc=frances frang=frango frco=frances frd=fralda frg=frango frgo=frango
  frt=fruta fru=fruta frut=fruta fub=fuba fusili=fusilli gdp=guardanapo gel=gel/gelatina/geleia gela=gelatina
  gelat=gelatina gele=geleia ger=geriatrica/geriatrico gir=girassol giras=girassol glic=glicerinado
  glicerina=glicerinado gm=goma goiab=goiabada gom=goma gord=gordura gran=granola/granulado guard=guardanapo
  ham=hamburguer hamb=hamburguer hambg=hamburguer hambug=hamburguer hambur=hamburguer hamburg=hamburguer
  hamburger=hamburguer hast=haste hid=hidratante hidr=hidratante hidra=hidratante hidrat=hidratante hig=higienico
  higien=higienico i=iogurte inf=infantil ins=instantaneo inse=inseticida inset=inseticida inst=instantaneo
  insta=instantaneo instant=instantaneo io=iogurte iog=iogurte iogu=iogurte iogurt=iogurte iorg=iogurte iorgute=iogurte
  isot=isotonico isoto=isotonico isq=isqueiro jerk=jerked jerkeed=jerked ket=ketchup ketc=ketchup ketch=ketchup
  kibe=quibe l=leite/lava lac=lactea/lacteo lact=lactea/lacteo lacte=lactea/lacteo lamp=lampada lar=laranja
  laran=laranja las=lasanha lasagna=lasanha lasan=lasanha lav=lava lazanha=lasanha lcas=louca lei=leite leit=leite
  lenc=lenco lent=lentilha lete=leite lg=linguica lgc=linguica lim=limao/limpador limp=limpador/limpa limpad=limpador
  lin=linguica ling=linguica lingu=linguica lingui=linguica liq=liquido lix=lixo loc=locao lomb=lombo louc=louca
  lp=limpador/limpa lq=liquido lt=leite lte=leite lust=lustra lv=lava lva=lava m=molho/macarrao mac=macarrao/maca
  macar=macarrao macarao=macarrao macarr=macarrao mai=maionese maio=maionese maion=maionese maiz=maisena maizena=maisena
  mam=mamao mamad=mamadeira mand=mandioca mant=manteiga mante=manteiga marg=margarina marga=margarina marsh=marshmallow
  marshmallows=marshmallow masc=mascara/mascar mascr=mascara mass=massa micro=microondas microond=microondas milh=milho
  min=mineral/minas miner=mineral mist=mistura mlh=molho mn=minas moid=moida mol=molho molh=molho morang=morango/moranga
  mort=mortadela mortad=mortadela most=mostarda moz=mussarela mozar=mussarela mozarela=mussarela mozz=mussarela
  mozzarela=mussarela mozzarella=mussarela msa=massa muc=mussarela mucar=mussarela mucarela=mussarela muffins=muffin
  mult=multiuso/multi mus=mussarela musc=musculo muss=mussarela mussa=mussarela mussar=mussarela mussarella=mussarela
  muzarela=mussarela muzz=mussarela muzzarela=mussarela nec=nectar nect=nectar nug=nuggets nugg=nuggets nugget=nuggets
  odor=odorizador ol=oleo oreg=oregano ov=ovo p=pao/papel/peito pad=padrao pal=palha/palito palm=palmito pane=panetone
  panet=panetone panettone=panetone pap=papel/paprica papr=paprica paraf=parafuso parm=parmesao parmes=parmesao
  pass=passarinho/passa/passaro past=pasta/pastilha/pastel ped=pedra peit=peito pent=pentear pern=pernil pic=picole
  pickles=picle pim=pimenta pime=pimenta piment=pimenta/pimentao pip=pipoca pipo=pipoca pipoc=pipoca pir=pirulito
  pirul=pirulito piz=pizza pizz=pizza plast=plastico polp=polpa polv=polvilho pp=papel pres=presunto
  preserv=preservativo presun=presunto prot=protetor/proteina prov=provolone prt=prato/protetor psv=preservativo
  pt=peito pto=peito pud=pudim purif=purificador q=queijo qeijo=queijo qj=queijo qjo=queijo qjos=queijo quei=queijo
  queij=queijo quej=queijo rac=racao ral=ralado rc=racao rech=recheado reche=recheado recheada=recheado
  ref=refrigerante/refresco refc=refresco refg=refrigerante refr=refrigerante/refresco refres=refresco
  refrg=refrigerante refri=refrigerante refrig=refrigerante rep=repolho/repelente/reparador repel=repelente
  repos=repositor req=requeijao requ=requeijao reque=requeijao requeij=requeijao rf=refrigerante/refresco
  rfg=refrigerante ric=ricota rosc=rosca rosq=rosquinha roup=roupa rp=roupa rpa=roupa rq=requeijao s=suco/sabao
  sab=sabonete/sabao sabo=sabonete/sabao sabon=sabonete sabt=sabonete sac=saco/sacola salg=salgadinho
  salgad=salgadinho/salgado sals=salsicha salsi=salsicha san=sanitaria/sanitario sand=sanduiche/sandalia
  sanit=sanitaria/sanitario sap=saponaceo sapon=saponaceo sard=sardinha sas=sassami sass=sassami sb=sabao/sabonete
  sbcoxa=sobrecoxa sbn=sabonete sbt=sabonete sc=saco scoxa=sobrecoxa sequi=sequilho sh=shampoo sha=shampoo sham=shampoo
  shamp=shampoo shoyo=shoyu shp=shampoo snacks=snack sob=sobremesa/sobrecoxa sobcoxa=sobrecoxa sobcx=sobrecoxa
  sobr=sobremesa/sobrecoxa sobrec=sobrecoxa sobrecx=sobrecoxa sobrem=sobremesa sol=soluvel/solar solu=soluvel
  soluv=soluvel sor=sorvete sorv=sorvete sorve=sorvete spag=espaguete spaghetti=espaguete spaghettini=espaguete
  spaguetti=espaguete su=suco suc=suco sui=suino/suina/suisse suin=suino/suina supl=suplemento t=toalha tab=tablete
  tabl=tablete talh=talharim tanger=tangerina tap=tapioca/tapete tapi=tapioca tem=tempero temp=tempero term=termica
  tint=tintura tlh=toalha toa=toalha toal=toalha tol=toalha tom=tomate toma=tomate tomat=tomate ton=tonica torr=torrada
  torrad=torrada tosc=toscana tr=trigo trat=tratamento trig=trigo ume=umedecido/umedecida umed=umedecido/umedecida
  umedec=umedecido/umedecida umid=umedecido/umedecida v=vinho vass=vassoura vd=verde vde=verde veg=vegetal
  vermouth=vermute vg=vinagre vh=vinho vho=vinho vin=vinho vina=vinagre vinag=vinagre vinh=vinho vit=vitamina vn=vinho
  vnh=vinho vod=vodka waf=wafer wafers=wafer waffer=wafer wh=whisky whisk=whisky whiskey=whisky wisky=whisky
  xampu=shampoo xpe=xarope yog=iogurte yogurt=iogurte yogurte=iogurte`;

/** Initials, and abbreviations that often stand for something else. They count only beside a clue: "L FERM", "GEL ROYAL". */
export const AMBIGUOUS_ABBREVIATION_PATTERN =
  /^([a-z]|am|bb|bi|cat|ch|co|cp|cx|ext|fd|fl|fr|gel|gm|gran|ham|inf|lar|lp|lv|micro|mult|ov|pane|pap|pt|ric|sac|sob|vg|wh)$/;

/** The departments that some chains print before a description: "HF UVA", "PAD PAO FRANCES". */
export const DEPARTMENT_CODES = new Set(
  "ac aco acoug acr bomb cf cong fc fl fr ft fvl hf hort horti lat leg mdz merc mult pad pd pf pr qa rf rot".split(
    " ",
  ),
);

/** Abbreviations that span several printed words, or stand for several. */
export const PHRASE_EXPANSIONS: [RegExp, string][] = [
  [/\bs[/.] ?(coxa|cx)\b/gi, "sobrecoxa"],
  [/\bd['. ] ?[aá]gua\b/gi, "dagua"],
  [/\bcr?[. ] ?cra(c?k\w*|c)?\b/gi, "cream cracker"],
  [/\bm(ulti?)?[. ] ?uso\b/gi, "multiuso"],
  [/\bgr?[. ] ?duro\b/gi, "grano duro"],
  [/^anti?[. ] ?sept?\b/i, "antisseptico"],
  [/^p[. ]?h\b/i, "papel higienico"],
  [/^l[. ]?r\b/i, "lava roupas"],
  [/(?<=^(?:req|iog).*)\bcp\b/gi, "copo"],
  [/^c[. ] ?cheese\b/i, "cream cheese"],
  [/^temp(ero)?\.? verde\b/i, "cheiro verde"],
  [/^c[. ]?d\b/i, "creme dental"],
  [/^(esc(ova)?[. ] ?|e)d\b/i, "escova dental"],
  [/^(?=mini chicken|chicken (crispy|supreme))/i, "empanado "],
  [/(?<=\p{L}{3})granel\b/giu, " granel"],
  [/^cpp\b/i, "creme para pentear"],
  [/^mai[sz]ena(?=\s*(\d|$))/i, "amido de milho Maizena"],
];
