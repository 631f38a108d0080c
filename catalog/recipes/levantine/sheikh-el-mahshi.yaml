title: شيخ المحشي
aliases: [كوسا مخشي, شيخ المخشي باللبن, Sheikh el Mahshi]
about: كوسا صغيرة حشوتها لحم وصنوبر بلا أرز، تُقلى ثم تُطبخ في اللبن.
course: main
labels: [guests]
serves: 6
minutes: {prep: 60, cook: 60}
equipment: [حفارة كوسا]
picture: stuffed white
steps:
- do: نحفر الكوسا برفق دون أن نثقبها.
  add: [zucchini 1.5 kg (صغيرة جدًا)]
  skill: [core]
- do: نحمّر اللحم والبصل مع الصنوبر والبهارات والملح 12 دقيقة، ثم نحشو به الكوسا.
  add: [minced-lamb 500 g, onion 1 (مفروم), pine-nut 40 g optional, seven-spice 1.5 tsp, salt 1 tsp]
  timer: 12
  skill: [brown, stuff]
  cue: لا أثر للون الوردي.
- do: نقليها في الزيت على دفعات 6 دقائق مع التقليب.
  add: [vegetable-oil]
  timer: 6
  skill: [pan-fry]
  cue: تذبل وتتورد.
- do: نخفق الزبادي والماء والنشا والملح، ونحرّكه على نار متوسطة 12 دقيقة.
  add: [yogurt 1.25 kg, water 1.5 cup, cornstarch 2.5 tbsp, salt 1.5 tsp]
  timer: 12
  skill: [cook-yogurt]
  cue: يغلي وهو أملس.
- do: نضيف الكوسا ونطهوها دون غطاء 15 دقيقة.
  timer: 15
  skill: [simmer]
  cue: تدخلها الشوكة بسهولة.
