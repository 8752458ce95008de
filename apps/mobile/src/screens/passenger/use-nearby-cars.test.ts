import { matchCars } from './use-nearby-cars';

const NORTH = { lat: 54.64, lon: 39.73 };
const SOUTH = { lat: 54.62, lon: 39.73 };

describe('matchCars', () => {
  it("keeps each car's id when the response changes order", () => {
    const previousCars = matchCars([], [NORTH, SOUTH]);

    const actual = matchCars(previousCars, [{ ...SOUTH, lon: 39.731 }, NORTH]);

    expect(actual.map((car) => car.id)).toEqual(['2', '1']);
  });

  it('gives a new id to a position that is far from every previous car', () => {
    const actual = matchCars(matchCars([], [NORTH]), [SOUTH]);

    expect(actual).toEqual([{ ...SOUTH, id: '2' }]);
  });

  it('gives different ids to two cars at one position', () => {
    const actual = matchCars(matchCars([], [NORTH]), [NORTH, NORTH]);

    expect(actual.map((car) => car.id)).toEqual(['1', '2']);
  });
});
