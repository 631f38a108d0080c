title: بيكو
aliases: [حلوى الأرز الدبق الفلبينية, Biko]
about: أرز دبق بالسكر البني يُفرد على ورق الموز في المناسبات.
course: sweet
serves: 8
minutes: {prep: 10, cook: 45, wait: 45}
picture: tray-sweet brown square
steps:
- do: نغسل الأرز الدبق ونغليه في الماء، ثم نطهوه مغطى على نار هادئة 15 دقيقة.
  add: [glutinous-rice 380 g, water 400 ml]
  timer: 15
  skill: [absorb-rice]
  cue: يجف وفي قلبه صلابة.
- do: نغلي حليب جوز الهند والسكر البني والملح في قدر واسع 12 دقيقة.
  add: [coconut-milk 600 ml, brown-sugar 220 g, salt 0.5 tsp]
  timer: 12
  skill: [reduce]
  cue: يثقل كالقطر.
- do: نحفظ مغرفة منه، ونقلّب الأرز في الباقي على نار هادئة 18 دقيقة.
  timer: 18
  cue: يطرى ويجتمع كتلة.
- do: نفرده في صينية وندهنه بمغرفة الخليط المحفوظة، ونتركه 45 دقيقة قبل التقطيع.
  wait: 45
