title: فريكاسي تونسي
aliases: [فريكاسي, فريكسي, Tunisian Fricasse]
about: خبزة صغيرة مقلية تُحشى بالتن والهريسة، وتُباع عند أبواب المدارس في تونس.
course: side
serves: 6
minutes: {prep: 40, cook: 35, wait: 90}
picture: sandwich golden
steps:
- do: نعجن الدقيق والخميرة والسكر والملح والبيض والزيت بالماء الدافئ، ونغطيها 60 دقيقة.
  add: [flour 400 g, yeast 2 tsp, sugar 1 tsp, salt 1 tsp, egg 1, vegetable-oil 3 tbsp, water 180 ml]
  wait: 60
  skill: [knead, proof]
- do: نشكّلها خبزات بيضوية صغيرة ونتركها 30 دقيقة.
  wait: 30
- do: نسلق البطاطس 15 دقيقة، ثم نصفيها ونهرسها خشنًا.
  add: [potato 2 (مكعبات)]
  timer: 15
  cue: تلين.
- do: نقلي الخبزات في زيت غزير على 170 درجة دقيقتين لكل وجه.
  add: [vegetable-oil]
  timer: 2
  skill: [deep-fry]
  cue: تنتفخ وتصير ذهبية.
- do: نشقها وندهنها بالهريسة، ونحشوها بالبطاطس والتونة والبيض المسلوق والزيتون.
  add: [harissa 2 tbsp, canned-tuna 200 g, boiled-egg 3, black-olive 12 (بلا نوى)]
