/** 25 items, as a household sends them in a chat. */
export const PASTED_LIST = `*Lista da semana* 🛒

Mercearia:
- arroz 5kg
- 2 feijão preto
- assucar
- café ☕
- óleo
- 3 pacotes de macarrão
- molho de tomate (2)
- farinha de trigo
- nescau

HORTIFRUTI
1. 1 kg de tomate
2. alho e cebola
3. meia dúzia de bananas
4. 2kg batata

Geladeira:
☐ leite x6
☐ 1/2 kg de carne moída
☐ mussarela 300g
☐ uma dúzia de ovos
☐ mantega
☐ 10 pão francês

Limpeza: 2 detergentes, sabão em pó
• papel higiênico
• pasta de dente
• vela de citronela`;
