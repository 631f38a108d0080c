title: خبز جباب
aliases: [جباب, چباب, Chebab]
about: فطائر إماراتية مخمّرة بالزعفران والهيل، تُؤكل بالدبس والجبن.
course: breakfast
serves: 4
minutes: {prep: 10, cook: 20, wait: 60}
picture: pancakes yellow disc
steps:
- do: نخفق الدقيق والخميرة والسكر والهيل والزعفران والملح مع البيض والحليب.
  add: [flour 250 g, yeast 1.5 tsp, sugar 2 tbsp, ground-cardamom 1 tsp, saffron pinch, salt 0.25 tsp, egg 1 optional, milk 380 ml or oat-milk]
  skill: [mix-batter]
- do: نغطيه ساعة حتى يرغو.
  wait: 60
  skill: [proof]
- do: نصب مغرفة في مقلاة مدهونة بالسمن، ونطهوها على نار متوسطة دقيقتين لكل وجه.
  add: [ghee 2 tbsp or vegetable-oil]
  timer: 2
  skill: [pan-fry]
  cue: تمتلئ بالثقوب وتصير ذهبية.
- do: نقدمها مع الدبس والجبن.
  add: [date-molasses 4 tbsp, cream-cheese 80 g optional]
