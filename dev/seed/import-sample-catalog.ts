import type { FunctionServices } from "@notinha/functions/core/services";
import { importCatalog } from "@notinha/functions/products/catalog-entries";

/** Fictional products that no seeded receipt has, as an operator's catalogue file lists them. */
const SAMPLE_CATALOG = `gtin	name	brand	quantity
7890001000016	Granola Tradicional	Campo Sereno	800 g
7890001000023	Geleia de Morango	Doce Brisa	230 g
7890001000030	Água de Coco	Fonte Serena	1 L
7890001000047	Farofa Temperada	Moinho Claro	400 g
7890001000054	Sabonete Líquido Lavanda	Florata	250 ml`;

export async function importSampleCatalog({
  firestore,
}: FunctionServices): Promise<void> {
  await importCatalog(firestore, Buffer.from(SAMPLE_CATALOG));
}
