title: طباخ روحه
aliases: [طباخ روحو, Tabbakh Roho]
about: يخنة دمشقية تنضج خضارها بمائها دون عناية، ومن هنا اسمها.
course: main
serves: 5
minutes: {prep: 20, cook: 55}
picture: stew red
steps:
- do: نحمّر اللحم والبصل في الزيت 10 دقائق.
  add: [minced-lamb 300 g, onion 2 (مفروم), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: لا أثر للون الوردي.
- do: نضع فوقه الباذنجان ثم الكوسا ثم الطماطم مكعبات، ونرشّ البهار الحلو والملح.
  add: [eggplant 500 g, zucchini 4, tomato 6, allspice 1 tsp, salt 1.75 tsp]
  skill: [chop, layer]
- do: نغطي القدر على نار هادئة 40 دقيقة.
  timer: 40
  skill: [stew]
  cue: تطرى الخضار في عصيرها.
- do: نضيف الثوم والنعناع المجفف ونطهو 4 دقائق.
  add: [garlic 5 (مهروس), dried-mint 1 tbsp]
  timer: 4
  cue: تفوح الرائحة.
