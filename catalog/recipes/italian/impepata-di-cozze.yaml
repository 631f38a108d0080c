title: بلح البحر بالفلفل الأسود
aliases: [إمبيباتا, Impepata di Cozze]
about: طبق نابولي ينضج فيه بلح البحر بمائه، ولا يحتاج ملحًا.
course: main
serves: 4
minutes: {prep: 20, cook: 8}
picture: stew golden
steps:
- do: نفرك بلح البحر وننزع خيوطه، ونرمي المكسور وما لا ينغلق عند نقره.
  add: [mussel 2 kg]
  skill: [clean-seafood]
- do: نسخن الثوم في زيت الزيتون، ونضيف بلح البحر والفلفل، ونغطي على نار عالية 7 دقائق ونهز القدر.
  add: [garlic 3 (مدقوق), olive-oil 3 tbsp, black-pepper 2 tsp]
  timer: 7
  skill: [steam]
  cue: تنفتح الأصداف، ونرمي ما بقي مغلقًا.
- do: نرش البقدونس ونقدمه بعصارته مع الليمون.
  add: [parsley 3 tbsp (مفروم), lemon 1 optional]
