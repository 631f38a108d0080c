title: شوربة جريش
aliases: [شوربة الجريش بالدجاج, Jareesh Soup]
about: شوربة نجدية من البر المجروش، أخف من طبق الجريش وبلا لبن.
course: soup
labels: [classic, ramadan]
serves: 6
minutes: {prep: 10, cook: 78, wait: 30}
picture: soup red
steps:
- do: ننقع الجريش 30 دقيقة ونصفيه.
  add: [cracked-wheat 160 g]
  wait: 30
  skill: [soak]
- do: نشوّح البصل والدجاج في الزيت 8 دقائق.
  add: [onion 1 (مفروم), chicken-breast 300 g (مكعبات), vegetable-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يبيض الدجاج.
- do: نضيف الجريش والطماطم ومعجونها والبهارات واللومي والملح والماء، ونطهو تحت الغطاء على نار هادئة 70 دقيقة مع التحريك أحيانًا.
  add: [tomato 2 (مبشورة), tomato-paste 1 tbsp, cumin 2 tsp, black-pepper 0.5 tsp, dried-lime 1, salt 2 tsp, water 2 l]
  timer: 70
  skill: [simmer]
  cue: يتفتح الجريش والدجاج ناضج من الداخل.
