title: بانيني بالموزاريلا والطماطم
aliases: [ساندويتش كابريزي, Caprese Panini]
about: شطيرة المقاهي الإيطالية، تُكبس ساخنة عند الطلب.
course: breakfast
serves: 2
minutes: {prep: 10, cook: 6}
picture: sandwich golden
steps:
- do: نشق الفوكاتشا وندهن داخلها بزيت الزيتون.
  add: [focaccia 250 g or gluten-free-bread, olive-oil 1 tbsp]
- do: نرتب الموزاريلا والطماطم والريحان، ونرش الملح ونغلقها.
  add: [fresh-mozzarella 125 g or vegan-cheese (شرائح مجففة), tomato 1 (شرائح), basil 5 g, salt pinch]
  skill: [layer]
- do: نحمّصها في مقلاة على نار متوسطة تحت قدر ثقيل 3 دقائق لكل وجه.
  timer: 3
  skill: [toast]
  cue: تقرمش ويبدأ الجبن بالذوبان.
