title: جبنة قريش فلاحي
aliases: [جبن قريش بيتي, Homemade Areesh Cheese]
about: جبن الفلاحات القليل الدسم، يُصفّى في الريف في حصيرة من السمار.
course: breakfast
serves: 6
minutes: {prep: 12, cook: 25, wait: 240}
picture: dip white
steps:
- do: نخلط اللبن الرائب بالحليب في قدر، ونسخّنه على نار هادئة دون تقليب 25 دقيقة.
  add: [buttermilk 1.5 l, skim-milk 1 l (مبستر)]
  timer: 25
  skill: [curdle]
  cue: تنفصل الخثرة عن شرش أصفر صاف دون غليان.
- do: نغرف الخثرة برفق إلى مصفاة مبطنة بالشاش، ونرشها بالملح.
  add: [cheesecloth 1, salt 1.5 tsp]
- do: نتركها تتصفى في الثلاجة 4 ساعات، ثم نقطّعها ونحفظها باردة.
  wait: 240
  skill: [drain]
