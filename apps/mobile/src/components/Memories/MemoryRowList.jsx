import { MemoryRow } from "#components/Memories/MemoryRow";
import { Card } from "#components/ui/Card";
import { PagedList } from "#components/ui/PagedList";

/** Lists `items` as compact cards. `RowFooter` takes the prop `memory`. */
export function MemoryRowList({ RowFooter, ...listProps }) {
  function renderMemory({ item: memory }) {
    return (
      <Card>
        <MemoryRow memory={memory} />
        <RowFooter memory={memory} />
      </Card>
    );
  }
  return <PagedList renderItem={renderMemory} {...listProps} />;
}
