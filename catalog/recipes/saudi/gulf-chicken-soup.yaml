title: شوربة دجاج خليجية بالشعيرية
aliases: [شوربة دياي, Gulf Chicken Vermicelli Soup]
about: شوربة خفيفة بالهيل واللومي، تُطبخ للصائم وللمريض.
course: soup
labels: [ramadan]
serves: 5
minutes: {prep: 15, cook: 43}
picture: soup yellow
steps:
- do: نشوّح البصل والدجاج في الزيت 8 دقائق.
  add: [onion 1 (مفروم), chicken-breast 350 g (مكعبات), vegetable-oil 2 tbsp]
  timer: 8
  skill: [saute]
  cue: يبيض الدجاج.
- do: نضيف البطاطس والجزر والبهارات واللومي والملح والماء ونطهو 28 دقيقة.
  add: [potato 1 (مكعبات), carrot 2 (مكعبات), cardamom 3, turmeric 0.5 tsp, black-pepper 0.5 tsp, dried-lime 1, salt 2 tsp, water 1.75 l]
  timer: 28
  skill: [simmer]
  cue: تلين الخضار والدجاج ناضج من الداخل.
- do: نضيف الشعيرية ونغلي 6 دقائق، وننثر البقدونس.
  add: [vermicelli 60 g or rice-vermicelli, parsley 2 tbsp]
  timer: 6
  skill: [boil]
  cue: تلين الشعيرية.
