/**
 * Point-of-sale abbreviations of the words in kinds.ts. The readings after `=` are separated by `/`, likeliest first;
 * the following words choose among them, as in "SAB PO" and "SAB LUX".
 */
export const ABBREVIATIONS = `
  a=acucar/arroz abac=abacaxi/abacate abob=abobora/abobrinha abobr=abobrinha abs=absorvente abso=absorvente
  absor=absorvente absorv=absorvente ac=acucar acend=acendedor ach=achocolatado acho=achocolatado achoc=achocolatado
  achoco=achocolatado achocol=achocolatado acu=acucar acuc=acucar adoc=adocante adoca=adocante ag=agua agu=agua
  aguard=aguardente alc=alcool alf=alface alim=alimento alm=almondega almond=almondega alum=aluminio alv=alvejante
  alvej=alvejante amac=amaciante amaci=amaciante amant=amanteigado amen=amendoim amend=amendoim amer=americana
  antis=antisseptico antisep=antisseptico antiseptico=antisseptico antissep=antisseptico ap=aparelho apar=aparelho
  aperit=aperitivo apres=apresuntado aromat=aromatizador arr=arroz arro=arroz arz=arroz av=aveia az=azeite/azeitona
  aze=azeite azei=azeite/azeitona azeit=azeitona/azeite azt=azeitona/azeite azte=azeite
  b=barra/bebida/batata/banana/biscoito bac=bacon/bacalhau balinha=bala ban=banana bana=banana bar=barra barb=barbear barba=barbear
  bat=batata bata=batata bcto=biscoito beb=bebida bebi=bebida bet=beterraba biol=biologico bisc=biscoito
  bisco=biscoito bisn=bisnaguinha bist=bisteca bloq=bloqueador bol=bolacha/bolo bolac=bolacha bomb=bombom br=barra
  broc=brocolis brocoli=brocolis bsc=biscoito buc=bucal burger=hamburguer c=creme cab=cabelo/cabotia cach=cachaca
  caf=cafe cald=caldo canj=canjica cap=capsula/capilar capp=cappuccino caps=capsula capuccino=cappuccino carv=carvao
  cast=castanha catch=ketchup catchup=ketchup ceb=cebola cebol=cebola/cebolinha cen=cenoura ceno=cenoura cer=cereal
  cere=cereal cerea=cereal cerv=cerveja cev=cerveja champ=champignon/champanhe chant=chantilly chic=chiclete
  chicl=chiclete chiclets=chiclete cho=chocolate choc=chocolate choco=chocolate chocol=chocolate cob=cobertura
  cobert=cobertura cog=cogumelo colon=colonia color=colorau/coloracao comp=composto cond=condicionador/condensado
  conden=condensado condic=condicionador condim=condimento conf=confeito cons=conserva cont=contra cook=cookie
  cost=costela cox=coxao/coxa/coxinha cr=creme crack=cracker craker=cracker cre=creme crem=creme crm=creme cv=cerveja
  cx=coxa/coxao dc=doce dce=doce den=dental/dente dent=dental/dente deo=desodorante des=desodorante desc=descartavel
  deseng=desengordurante desf=desinfetante desin=desinfetante desinf=desinfetante deso=desodorante
  desod=desodorante/desodorizador desodor=desodorante/desodorizador det=detergente dete=detergente deterg=detergente
  dsd=desodorante dt=detergente dtl=dental edp=perfume edt=perfume emp=empanado ener=energetico energ=energetico
  enx=enxaguante enxag=enxaguante erv=ervilha ervi=ervilha esc=escova esco=escova esm=esmalte esp=esponja/espaguete
  espa=espaguete espag=espaguete espagueti=espaguete espon=esponja esponj=esponja espum=espumante ess=essencia
  ext=extrato extr=extrato extrat=extrato f=farinha/feijao/file far=farinha fari=farinha farin=farinha faro=farofa
  farof=farofa fei=feijao feij=feijao feija=feijao fer=fermento/fermentado ferm=fermento/fermentado
  fermen=fermento/fermentado ferment=fermento/fermentado fg=frango fgo=frango fil=file/filtro filt=filtro fj=feijao
  fjo=feijao floc=flocao/floco form=forma/formula fosf=fosforo fr=frango/frances/fralda fra=fralda/frango fral=fralda
  frald=fralda fran=frango/frances franc=frances frang=frango frd=fralda frg=frango frgo=frango
  gel=gel/gelatina/geleia gela=gelatina gelat=gelatina gele=geleia gir=girassol giras=girassol goiab=goiabada gom=goma
  gord=gordura guard=guardanapo hamb=hamburguer hambug=hamburguer hambur=hamburguer hamburger=hamburguer
  hid=hidratante hidr=hidratante hidrat=hidratante hig=higienico higien=higienico i=iogurte ins=instantaneo
  inse=inseticida inset=inseticida inst=instantaneo insta=instantaneo instant=instantaneo io=iogurte iog=iogurte
  iogu=iogurte iogurt=iogurte iorg=iogurte iorgute=iogurte isot=isotonico isoto=isotonico isq=isqueiro ket=ketchup
  ketc=ketchup ketch=ketchup kibe=quibe l=leite/lava lac=lactea/lacteo lact=lactea/lacteo lacte=lactea/lacteo
  lamp=lampada lar=laranja las=lasanha lasagna=lasanha lasan=lasanha lav=lava lei=leite leit=leite lenc=lenco
  lent=lentilha lete=leite lg=linguica lim=limao/limpador limp=limpador/limpa limpad=limpador lin=linguica
  ling=linguica lingui=linguica liq=liquido lix=lixo loc=locao lomb=lombo louc=louca lt=leite lte=leite lust=lustra
  m=molho/macarrao mac=macarrao/maca macar=macarrao macarao=macarrao macarr=macarrao mai=maionese maio=maionese
  maion=maionese maiz=maisena maizena=maisena mam=mamao mand=mandioca mant=manteiga mante=manteiga marg=margarina
  marga=margarina marsh=marshmallow masc=mascara/mascar mass=massa milh=milho min=mineral/minas miner=mineral
  mist=mistura mlh=molho mn=minas moid=moida mol=molho molh=molho mort=mortadela most=mostarda mozarela=mussarela
  mozz=mussarela mozzarela=mussarela mozzarella=mussarela msa=massa muc=mussarela mucar=mussarela mucarela=mussarela
  mult=multiuso/multi mus=mussarela muss=mussarela mussar=mussarela mussarella=mussarela muzarela=mussarela
  muzzarela=mussarela nec=nectar nect=nectar nug=nugget odor=odorizador ol=oleo oreg=oregano p=pao/papel/peito
  pal=palha/palito palm=palmito panet=panetone panettone=panetone pap=papel/paprica papr=paprica paraf=parafuso
  parm=parmesao parmes=parmesao past=pasta/pastilha/pastel peit=peito pent=pentear pern=pernil pic=picole pim=pimenta
  pime=pimenta piment=pimenta/pimentao pip=pipoca pipo=pipoca pipoc=pipoca pir=pirulito pirul=pirulito piz=pizza
  pizz=pizza polp=polpa polv=polvilho pp=papel pres=presunto preserv=preservativo presun=presunto
  prot=protetor/proteina prov=provolone prt=prato/protetor pto=peito pud=pudim purif=purificador q=queijo qeijo=queijo
  qj=queijo qjo=queijo qjos=queijo quei=queijo queij=queijo rac=racao ral=ralado rech=recheado reche=recheado recheada=recheado
  ref=refrigerante/refresco refg=refrigerante refr=refrigerante/refresco refres=refresco refrg=refrigerante
  refri=refrigerante refrig=refrigerante rep=repolho/repelente repel=repelente req=requeijao requ=requeijao
  reque=requeijao requeij=requeijao rf=refrigerante/refresco rfg=refrigerante rosc=rosca rosq=rosquinha roup=roupa
  s=suco/sabao sab=sabonete/sabao sabo=sabonete/sabao sabon=sabonete sabt=sabonete salg=salgadinho
  salgad=salgadinho/salgado sals=salsicha salsi=salsicha san=sanitaria sand=sanduiche/sandalia sanit=sanitaria
  sapon=saponaceo sard=sardinha sb=sabao/sabonete sbn=sabonete sbt=sabonete sc=saco scoxa=sobrecoxa sh=shampoo
  sha=shampoo sham=shampoo shamp=shampoo shp=shampoo sobcoxa=sobrecoxa sobr=sobremesa/sobrecoxa sobrec=sobrecoxa
  sobrecx=sobrecoxa sobrem=sobremesa sol=soluvel/solar solu=soluvel soluv=soluvel sor=sorvete sorv=sorvete sorve=sorvete spag=espaguete
  spaghetti=espaguete spaguetti=espaguete su=suco suc=suco supl=suplemento tab=tablete tabl=tablete talh=talharim
  tap=tapioca/tapete tapi=tapioca tem=tempero temp=tempero tint=tintura tlh=toalha toa=toalha toal=toalha tom=tomate
  toma=tomate ton=tonica torr=torrada torrad=torrada tosc=toscana tr=trigo trig=trigo ume=umedecido/umedecida
  umed=umedecido/umedecida umedec=umedecido/umedecida vass=vassoura vd=verde vde=verde veg=vegetal vh=vinho vin=vinho vina=vinagre
  vinag=vinagre vinh=vinho vit=vitamina vnh=vinho vod=vodka waf=wafer waffer=wafer whisk=whisky whiskey=whisky
  wisky=whisky xampu=shampoo xpe=xarope yog=iogurte yogurt=iogurte yogurte=iogurte`;

/** An initial, or the abbreviation of "caixa", counts only before the kind's next word or a typical variant: "L FERM", "S LARANJA". */
export const AMBIGUOUS_ABBREVIATION_PATTERN = /^([a-z]|cx)$/;

/** Abbreviations that span several printed words, or stand for several. */
export const PHRASE_EXPANSIONS: [RegExp, string][] = [
  [/\bs[/.] ?(coxa|cx)\b/gi, "sobrecoxa"],
  [/\bd['. ] ?[aá]gua\b/gi, "dagua"],
  [/\bc[. ] ?crac?k\w*/gi, "cream cracker"],
  [/\bm(ulti?)?[. ] ?uso\b/gi, "multiuso"],
  [/^p\.?h\b/i, "papel higienico"],
];
