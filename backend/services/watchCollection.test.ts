import { defineModel } from '../models/defineModel';
import { eventually } from '../testing/eventually';
import { testApi } from '../testing/testApi';
import { watchCollection } from './watchCollection';

const Plate = defineModel('Plate', {});

testApi();

test('changes arrive in order; a lost stream reports a gap and then carries on', async () => {
  const heard: string[] = [];
  await watchCollection(Plate, {
    onChange: (id) => heard.push(id),
    onGap: () => heard.push('gap'),
  });

  await Plate.create({ _id: 'red' });
  await Plate.deleteOne({ _id: 'red' });
  await Plate.collection.drop();
  await eventually(() => expect(heard).toContain('gap'));
  await Plate.create({ _id: 'blue' });

  await eventually(() => expect(heard).toEqual(['red', 'red', 'gap', 'blue']));
});
