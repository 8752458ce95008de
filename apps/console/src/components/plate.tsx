import { splitPlate } from '@porukam/api/format';

/** A Russian number plate. It renders nothing for the empty `plate` of a deleted account. */
export function Plate({ plate }: { plate: string }) {
  if (plate === '') {
    return null;
  }
  const { serial, region } = splitPlate(plate);
  return (
    <span className="inline-flex h-6 items-stretch rounded-[5px] border-[1.5px] border-on-plate bg-plate text-caption/[21px] font-semibold whitespace-nowrap text-on-plate">
      <span className="px-1.5">{serial}</span>
      {region && (
        <span className="border-l-[1.5px] border-on-plate px-1 text-[11px]">{region}</span>
      )}
    </span>
  );
}
