title: كوسا بالخل والنعناع
aliases: [كوسا سكابيتشي, Zucchine alla Scapece]
about: مقبلات من نابولي، يُرَدّ اسمها عبر الإسبانية إلى السكباج.
course: side
serves: 4
minutes: {prep: 10, cook: 20, wait: 180}
picture: vegetables green disc
steps:
- do: نجفف الكوسا ونحمّرها في زيت الزيتون على دفعات، 3 دقائق لكل وجه.
  add: [zucchini 700 g (دوائر), olive-oil 100 ml]
  timer: 3
  skill: [pan-fry]
  cue: تتبقع بلون ذهبي.
- do: نرتبها طبقات مع الثوم والنعناع والملح، ونرشها بالخل.
  add: [garlic 2 (شرائح), mint 15 g, salt 0.75 tsp, grape-vinegar 4 tbsp]
  skill: [layer]
- do: نغطيها ونبرّدها 3 ساعات.
  wait: 180
  skill: [marinate]
