title: كاتشوكو حساء السمك التوسكاني
aliases: [شوربة سي فود إيطالية, Cacciucco]
about: حساء ميناء ليفورنو، يدخل كل صنف قدره بحسب ما يحتاج من وقت.
course: soup
serves: 6
minutes: {prep: 30, cook: 65}
picture: soup red
steps:
- do: ننظف الأخطبوط والحبار ونقطعهما، ونفرك بلح البحر وننزع خيوطه، ونرمي المكسور وما لا ينغلق عند نقره.
  add: [octopus 400 g, squid 400 g, mussel 400 g]
  skill: [clean-seafood]
- do: نشوّح الثوم والمريمية والفلفل المجروش في زيت الزيتون، ثم الأخطبوط والحبار، على نار متوسطة 8 دقائق.
  add: [garlic 4 (مفروم), fresh-sage 4, chili-flakes 1 tsp, olive-oil 5 tbsp]
  timer: 8
  skill: [saute]
  cue: يجف ماؤهما.
- do: نضيف معجون الطماطم والطماطم والمرق والملح، ونغطي القدر ونطهو على نار هادئة 45 دقيقة.
  add: [tomato-paste 2 tbsp, canned-tomato 400 g, fish-stock 800 ml, salt 0.75 tsp]
  timer: 45
  skill: [simmer]
  cue: يطرى الأخطبوط.
- do: نضيف السمك والروبيان وبلح البحر، ونغطي 10 دقائق دون تحريك، ثم نغرفه فوق الخبز المحمص.
  add: [white-fish-fillet 500 g (قطع كبيرة), shrimp 250 g, country-bread 6 optional]
  timer: 10
  cue: ينضج السمك وتنفتح الأصداف، ونرمي المغلق.
