title: بطاطس محشية بالعصاج
aliases: [محشي بطاطس مصري, Egyptian Stuffed Potatoes]
about: حبات بطاطس تُقوّر وتُحمّر، ثم تُملأ لحمًا معصّجًا وتُخبز في الصلصة.
course: main
serves: 4
minutes: {prep: 40, cook: 65}
equipment: [فرن, مقوار]
picture: stuffed red oval
steps:
- do: نقشّر البطاطس ونقوّرها ونجففها.
  add: [potato 1.2 kg (متوسطة)]
  skill: [core]
- do: ندحرجها في الزيت على نار متوسطة 10 دقائق ونرفعها.
  add: [vegetable-oil 5 tbsp]
  timer: 10
  cue: تصفرّ من الخارج.
- do: نعصّج اللحم مع البصل والملح والبهارات 12 دقيقة، ونحشوها به.
  add: [minced-beef 350 g, onion 1 (مفروم), salt 0.75 tsp, mixed-spice 1 tsp]
  timer: 12
  skill: [stuff]
  cue: لا أثر للون الوردي.
- do: نرصّها في صينية ونصب الطماطم والماء مع الثوم والملح، ونخبزها مغطاة في فرن مسخّن مسبقًا على 200 درجة 40 دقيقة.
  add: [passata 2 cup, water 1 cup, garlic 3 (مهروس), salt 1 tsp]
  timer: 40
  skill: [bake]
  cue: تدخلها السكين بسهولة.
