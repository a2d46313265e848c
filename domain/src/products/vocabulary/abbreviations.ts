/**
 * Point-of-sale abbreviations of the words in kinds.ts. The readings after `=` are separated by `/`, likeliest first;
 * the following words choose among them, as in "SAB PO" and "SAB LUX".
 */
export const ABBREVIATIONS = `
  abob=abobora/abobrinha abs=absorvente abso=absorvente absor=absorvente absorv=absorvente ac=acucar ach=achocolatado
  acho=achocolatado achoc=achocolatado achocol=achocolatado acu=acucar acuc=acucar adoc=adocante adoca=adocante ag=agua
  agu=agua aguard=aguardente alc=alcool alum=aluminio alv=alvejante alvej=alvejante amac=amaciante amaci=amaciante
  amant=amanteigado amen=amendoim amend=amendoim antis=antisseptico ap=aparelho apar=aparelho apres=apresuntado
  arr=arroz arz=arroz az=azeite/azeitona aze=azeite azei=azeite/azeitona azeit=azeitona/azeite azt=azeitona/azeite
  azte=azeite ban=banana barb=barbear bat=batata beb=bebida biol=biologico bisc=biscoito bisco=biscoito
  bisn=bisnaguinha bol=bolacha/bolo bolac=bolacha bomb=bombom bsc=biscoito buc=bucal burger=hamburguer cach=cachaca
  caf=cafe cald=caldo canj=canjica cap=capsula capp=cappuccino caps=capsula capuccino=cappuccino cast=castanha
  catch=ketchup catchup=ketchup ceb=cebola cen=cenoura cer=cereal cere=cereal cerea=cereal cerv=cerveja cev=cerveja
  champ=champignon/champanhe chant=chantilly chic=chiclete chicl=chiclete choc=chocolate choco=chocolate
  chocol=chocolate cob=cobertura cobert=cobertura cog=cogumelo colon=colonia comp=composto
  cond=condicionador/condensado conden=condensado condic=condicionador conf=confeito cons=conserva cook=cookie
  cost=costela cr=creme crack=cracker craker=cracker crem=creme crm=creme cv=cerveja cx=coxa dce=doce
  dent=dental/dente deo=desodorante des=desodorante desc=descartavel deseng=desengordurante desf=desinfetante
  desin=desinfetante desinf=desinfetante deso=desodorante desod=desodorante det=detergente dete=detergente
  deterg=detergente emp=empanado ener=energetico energ=energetico enx=enxaguante enxag=enxaguante erv=ervilha
  esc=escova esm=esmalte esp=esponja/espaguete espag=espaguete espon=esponja esponj=esponja espum=espumante
  ess=essencia ext=extrato extr=extrato extrat=extrato far=farinha farin=farinha farof=farofa fei=feijao feij=feijao
  feija=feijao fer=fermento/fermentado ferm=fermento/fermentado fg=frango fgo=frango fil=file/filtro fj=feijao
  fjo=feijao form=forma/formula fosf=fosforo fr=frango/frances/fralda fra=fralda/frango fral=fralda frald=fralda
  fran=frango/frances franc=frances frg=frango gela=gelatina gelat=gelatina gele=geleia gir=girassol giras=girassol
  gom=goma goiab=goiabada guard=guardanapo hamb=hamburguer hambur=hamburguer hamburger=hamburguer hidr=hidratante
  hidrat=hidratante hig=higienico higien=higienico ins=instantaneo inset=inseticida inst=instantaneo insta=instantaneo
  instant=instantaneo iog=iogurte iogu=iogurte iogurt=iogurte iorgute=iogurte isot=isotonico isoto=isotonico
  ket=ketchup ketc=ketchup ketch=ketchup lac=lactea lact=lactea lamp=lampada lar=laranja las=lasanha lasagna=lasanha
  lasan=lasanha lav=lava lei=leite leit=leite lenc=lenco lent=lentilha lg=linguica limp=limpador/limpa ling=linguica
  lingui=linguica liq=liquido loc=locao louc=louca lt=leite lte=leite mac=macarrao macar=macarrao macarr=macarrao
  maion=maionese maiz=maisena maizena=maisena mand=mandioca mant=manteiga mante=manteiga marg=margarina marga=margarina
  mass=massa milh=milho min=mineral/minas miner=mineral mist=mistura mlh=molho mn=minas mol=molho
  molh=molho mort=mortadela most=mostarda mozarela=mussarela mozz=mussarela mozzarella=mussarela
  muc=mussarela mucar=mussarela mucarela=mussarela mus=mussarela muss=mussarela mussar=mussarela
  muzarela=mussarela nec=nectar nect=nectar odor=odorizador ol=oleo palm=palmito panet=panetone panettone=panetone
  pap=papel paraf=parafuso parm=parmesao parmes=parmesao past=pasta/pastilha/pastel peit=peito pent=pentear pim=pimenta
  pip=pipoca pipoc=pipoca pirul=pirulito piz=pizza polp=polpa polv=polvilho pres=presunto preserv=preservativo
  presun=presunto prot=protetor/proteina prov=provolone pud=pudim qeijo=queijo qj=queijo qjo=queijo qjos=queijo
  quei=queijo queij=queijo rac=racao rech=recheado reche=recheado recheada=recheado ref=refrigerante/refresco
  refg=refrigerante refr=refrigerante/refresco refres=refresco refri=refrigerante refrig=refrigerante repel=repelente
  req=requeijao requ=requeijao reque=requeijao requeij=requeijao rf=refrigerante/refresco rosc=rosca rosq=rosquinha
  roup=roupa sab=sabonete/sabao sabo=sabonete/sabao sabon=sabonete sabt=sabonete salg=salgadinho salgad=salgadinho
  sals=salsicha salsi=salsicha san=sanitaria sand=sanduiche/sandalia sanit=sanitaria sapon=saponaceo sard=sardinha
  sbn=sabonete sbt=sabonete sh=shampoo sham=shampoo shamp=shampoo shp=shampoo sobr=sobremesa/sobrecoxa sobrec=sobrecoxa
  sobrem=sobremesa sol=soluvel/solar solu=soluvel soluv=soluvel sorv=sorvete sorve=sorvete spaghetti=espaguete suc=suco
  supl=suplemento tab=tablete tabl=tablete talh=talharim temp=tempero toal=toalha tom=tomate toma=tomate ton=tonica
  torr=torrada torrad=torrada tr=trigo trig=trigo umed=umedecido vass=vassoura veg=vegetal vh=vinho vin=vinho vina=vinagre
  vinag=vinagre vinh=vinho vit=vitamina waf=wafer waffer=wafer whisk=whisky whiskey=whisky xampu=shampoo xpe=xarope
  yog=iogurte yogurt=iogurte yogurte=iogurte`;
