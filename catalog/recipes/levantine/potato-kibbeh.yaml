title: كبة البطاطا بالصينية
aliases: [كبة بطاطا, كبة بطاطس بالفرن, Potato Kibbeh]
about: صينية نباتية من البطاطا والبرغل، تُخبز فوق فرشة من البصل والجوز.
course: main
serves: 6
minutes: {prep: 25, cook: 75, wait: 15}
equipment: [فرن]
picture: tray-bake golden diamond
steps:
- do: نسلق البطاطس في الماء 25 دقيقة، ثم نقشّرها ونهرسها.
  add: [potato 1 kg, water]
  timer: 25
  skill: [boil, mash]
  cue: تدخلها السكين بسهولة.
- do: نغسل البرغل ونعصره، ونخلطه بها مع الدقيق والبهارات والملح، ونتركه 15 دقيقة.
  add: [fine-bulgur 200 g, flour 3 tbsp, kibbeh-spice 2 tsp, salt 1.5 tsp]
  wait: 15
- do: نذبّل البصل في زيت الزيتون 10 دقائق، ونضيف الجوز والسماق ونفرده في صينية.
  add: [onion 3 (شرائح), olive-oil 3 tbsp, walnut 70 g optional, sumac 1 tbsp]
  timer: 10
  skill: [saute]
  cue: يلين ويصفرّ.
- do: نمدّ الخليط فوقه ونقطّعه معيّنات ونسقيه بزيت الزيتون، ونخبزه في فرن مسخَّن إلى 200 درجة 40 دقيقة.
  add: [olive-oil 100 ml]
  timer: 40
  skill: [layer, bake]
  cue: يتقرمش الوجه ويحمرّ.
