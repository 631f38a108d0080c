title: مكرونة حمراء بالدجاج
aliases: [مكرونة سعودية, مكرونة رمضان الحمراء, Saudi Red Macaroni]
about: تُطبخ المكرونة في كشنة الكبسة نفسها دون سلق، وهي من ثوابت سفرة رمضان.
course: main
labels: [classic, kids]
serves: 4
minutes: {prep: 15, cook: 35}
picture: short-pasta red
steps:
- do: نشوّح البصل والدجاج في الزيت 10 دقائق.
  add: [onion 1 (مفروم), chicken-breast 400 g (مكعبات), vegetable-oil 3 tbsp]
  timer: 10
  skill: [brown]
  cue: يتحمر الدجاج.
- do: نضيف الثوم والطماطم ومعجونها والبهارات واللومي والملح ونطهو 8 دقائق.
  add: [garlic 3, tomato 3 (مبشورة), tomato-paste 3 tbsp, kabsa-spice 2 tsp, dried-lime 1, salt 2 tsp]
  timer: 8
  skill: [reduce]
  cue: الدجاج ناضج من الداخل.
- do: نضيف الماء والمعكرونة، ونطهو على نار متوسطة 15 دقيقة مع التحريك.
  add: [water 900 ml (ساخن), elbow-macaroni 400 g or gluten-free-pasta]
  timer: 15
  skill: [simmer]
  cue: تلين وتتشرب الصلصة.
