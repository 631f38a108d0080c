title: بلح باللبن
aliases: [تمر باللبن المصري, تمر بالحليب, Egyptian Dates in Milk]
about: بلح أسوان الجاف يُنقع في الحليب من الظهر ليُفطر عليه الصائم.
course: drink
labels: [ramadan]
serves: 4
minutes: {prep: 10, cook: 4, wait: 240}
picture: cold-drink cream
steps:
- do: نغسل التمر وننزع نواه ونقطّعه.
  add: [date 200 g (جاف)]
  skill: [chop]
- do: ندفئ الحليب 4 دقائق ونصبه عليه.
  add: [milk 3 cup or almond-milk or rice-milk]
  timer: 4
  cue: يسخن دون غليان.
- do: ننقعه في الثلاجة 4 ساعات، ونقدّمه بقطعه.
  wait: 240
  skill: [soak]
