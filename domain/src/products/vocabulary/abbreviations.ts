/**
 * Point-of-sale abbreviations of the words in kinds.ts. The readings after `=` are separated by `/`, likeliest first;
 * the following words choose among them, as in "SAB PO" and "SAB LUX".
 */
export const ABBREVIATIONS = `
  abs=absorvente abob=abobora/abobrinha ac=acucar acho=achocolatado achoc=achocolatado acuc=acucar adoc=adocante ag=agua alc=alcool
  alum=aluminio amac=amaciante amend=amendoim ap=aparelho apar=aparelho apres=apresuntado arr=arroz az=azeite/azeitona
  azeit=azeitona/azeite ban=banana barb=barbear bat=batata beb=bebida bisc=biscoito bisn=bisnaguinha bol=bolacha/bolo
  bomb=bombom caf=cafe cap=capsula capp=cappuccino caps=capsula capuccino=cappuccino cast=castanha catchup=ketchup
  ceb=cebola cer=cereal cerv=cerveja chic=chiclete choc=chocolate cob=cobertura comp=composto cond=condicionador/condensado cr=creme
  crack=cracker craker=cracker crem=creme cx=coxa   dent=dental/dente des=desodorante desc=descartavel
  desinf=desinfetante desod=desodorante det=detergente deterg=detergente emp=empanado energ=energetico
  enx=enxaguante enxag=enxaguante erv=ervilha esc=escova esp=esponja/espaguete espag=espaguete espum=espumante
  ext=extrato extr=extrato far=farinha farin=farinha feij=feijao fj=feijao fjo=feijao ferm=fermento/fermentado
  fg=frango fgo=frango frg=frango fran=frango/frances franc=frances fr=frango/frances/fralda frald=fralda gelat=gelatina
  guard=guardanapo hamb=hamburguer hidr=hidratante hig=higienico inset=inseticida ins=instantaneo inst=instantaneo iog=iogurte iogurt=iogurte
  yogurte=iogurte isot=isotonico ketch=ketchup lac=lactea lact=lactea lamp=lampada lar=laranja las=lasanha lav=lava
  leit=leite limp=limpador/limpa ling=linguica liq=liquido lt=leite lte=leite mac=macarrao macar=macarrao maion=maionese
  maiz=maisena maizena=maisena mand=mandioca mant=manteiga marg=margarina microondas=micro min=mineral/minas mist=mistura mn=minas
  mol=molho mort=mortadela most=mostarda mozarela=mussarela mozzarella=mussarela muc=mussarela mucarela=mussarela
  mus=mussarela muss=mussarela nec=nectar nect=nectar ol=oleo panettone=panetone pap=papel paraf=parafuso parm=parmesao
  pim=pimenta pip=pipoca polv=polvilho pres=presunto prot=protetor/proteina qj=queijo qjo=queijo queij=queijo rac=racao
  rech=recheado ref=refrigerante/refresco refr=refrigerante/refresco refri=refrigerante refrig=refrigerante req=requeijao
  requeij=requeijao rosq=rosquinha sab=sabonete/sabao sabon=sabonete sabt=sabonete salg=salgadinho sals=salsicha
  san=sanitaria sanit=sanitaria sard=sardinha sh=shampoo shamp=shampoo sobrec=sobrecoxa sol=soluvel/solar sorv=sorvete
  spaghetti=espaguete suc=suco tab=tablete temp=tempero tom=tomate tr=trigo umed=umedecido vin=vinho vinag=vinagre
  vass=vassoura vh=vinho xampu=shampoo xpe=xarope`;
