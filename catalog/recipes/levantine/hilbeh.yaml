title: حلبة فلسطينية
aliases: [صينية الحلبة, كيكة الحلبة, Hilbeh]
about: صينية سميد بزيت الزيتون وحب الحلبة، تُقدَّم للنفساء وزوارها.
course: sweet
serves: 12
minutes: {prep: 20, cook: 50, wait: 180}
equipment: [فرن, صينية قطرها 32 سم]
picture: tray-sweet yellow diamond
steps:
- do: نغلي الحلبة في الماء 15 دقيقة، ونحتفظ بالحب ومائه حتى يفترا.
  add: [fenugreek-seed 3 tbsp, water 2 cup]
  timer: 15
  skill: [boil]
  cue: يطرى الحب وينقص الماء نحو الثلث.
- do: نفرك السميد والدقيق والخميرة وحبة البركة واليانسون بزيت الزيتون.
  add: [semolina 450 g, flour 130 g, yeast 2 tsp, nigella 1 tbsp, anise 2 tsp, olive-oil 180 ml]
  skill: [rub-in]
- do: نضيف الحب وما يكفي من مائه لعجينة طرية، ونمدّها في الصينية ونقطّعها ونزيّنها باللوز، ونتركها ساعة.
  add: [almond 40 g optional]
  wait: 60
  skill: [proof]
- do: نخبزها في فرن مسخَّن إلى 190 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: تصير ذهبية داكنة.
- do: نسقيها بالقطر البارد ونتركها ساعتين.
  add: [sugar-syrup 2 cup]
  wait: 120
