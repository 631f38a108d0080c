title: أبام
aliases: [آبام, فطائر الأرز بجوز الهند, Appam]
about: فطيرة كيرلا المقعّرة، قلبها إسفنجي وحوافها رقيقة مخرّمة.
course: breakfast
serves: 4
minutes: {prep: 20, cook: 30, wait: 420}
equipment: [خلاط, مقلاة مقعرة بغطاء]
picture: pancakes white disc
steps:
- do: نغسل الأرز وننقعه 4 ساعات ثم نصفيه.
  add: [rice 300 g]
  wait: 240
  skill: [soak]
- do: نطحنه مع رقائق الأرز المبللة وحليب جوز الهند والماء والسكر والخميرة حتى ينعم.
  add: [poha 40 g, coconut-milk 250 ml, water 170 ml, sugar 1.5 tbsp, yeast 0.75 tsp]
  skill: [blend]
- do: نغطيه في وعاء كبير بمكان دافئ 3 ساعات، ثم نقلّب فيه الملح برفق.
  add: [salt 0.75 tsp]
  wait: 180
  skill: [proof]
  cue: يتضاعف وتعلوه الرغوة.
- do: نمسح المقلاة بالزيت، ونصب مغرفة ونديرها دورة واحدة لتكسو الجوانب، ونغطيها على نار متوسطة هادئة 3 دقائق.
  add: [vegetable-oil 1 tbsp]
  timer: 3
  skill: [thin-batter]
  cue: ينتفخ الوسط ويجف وتشقرّ الحواف.
