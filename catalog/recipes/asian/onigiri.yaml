title: أونيغيري بالتونة
aliases: [اونيجيري, كرات الأرز اليابانية, Onigiri]
about: مثلثات أرز مملح بلا خل، وهي زاد المدرسة والسفر في اليابان.
course: breakfast
serves: 3
minutes: {prep: 20, cook: 15, wait: 15}
picture: sushi white triangle
steps:
- do: نغسل الأرز ونغليه في الماء، ثم نطهوه مغطى على أهدأ نار 15 دقيقة.
  add: [sushi-rice 280 g, water 360 ml]
  timer: 15
  skill: [absorb-rice]
  cue: يتشرب الماء كله.
- do: نتركه مغطى 15 دقيقة، ونخلط التونة بالمايونيز.
  add: [canned-tuna 120 g (مصفاة), mayonnaise 2 tbsp or vegan-mayonnaise]
  wait: 15
- do: نبلل اليدين ونملّحهما، ونضع بعض التونة وسط حفنة أرز دافئ ونضغطها مثلثًا.
  add: [salt 0.5 tsp]
  skill: [shape-balls]
- do: نلف قاعدتها بشريط نوري قبل الأكل.
  add: [nori 2]
