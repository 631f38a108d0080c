title: أرز السوشي المتبل
aliases: [رز السوشي, شاري, Sushi Rice]
about: أساس كل سوشي، يُتبل ساخنًا بالخل ويُهوّى حتى يلمع.
course: side
serves: 4
minutes: {prep: 10, cook: 15, wait: 40}
picture: rice-bowl white
steps:
- do: نغسل الأرز حتى يصفو ماؤه، وننقعه في الماء 30 دقيقة.
  add: [sushi-rice 300 g, water 360 ml]
  wait: 30
  skill: [soak]
- do: نغليه بماء نقعه، ثم نطهوه مغطى على أهدأ نار 13 دقيقة.
  timer: 13
  skill: [absorb-rice]
  cue: يجف الماء.
- do: نتركه مغطى بعيدًا عن النار 10 دقائق.
  wait: 10
- do: نذيب السكر والملح في الخل، ونرشه على الأرز في وعاء واسع ونقلّبه بحافة الملعقة مع التهوية حتى يفتر.
  add: [sugar 1.5 tbsp, salt 1 tsp, rice-vinegar 4 tbsp]
