title: سمك كانتوني على البخار
aliases: [سمك بالبخار صيني, سمك بالزنجبيل والصويا, Cantonese Steamed Fish]
about: تُقدّم السمكة كاملة في رأس السنة الصينية رمزًا للوفرة.
course: main
serves: 3
minutes: {prep: 10, cook: 14}
equipment: [قدر بخار]
picture: whole-fish white
steps:
- do: نجفف القاروص ونضعه في طبق، وتحته وداخله الزنجبيل.
  add: [sea-bass 800 g (منظف), ginger 20 g (شرائح)]
- do: نطهوه مغطى فوق بخار قوي 12 دقيقة، ثم نتخلص من سائل الطبق.
  timer: 12
  skill: [steam]
  cue: يبيضّ اللحم وينفصل عن الشوك.
- do: نغطيه بالبصل الأخضر والزنجبيل، ونصب حوله صلصة الصويا مخلوطة بالسكر والماء.
  add: [green-onion 4 (خيوط), ginger 15 g (خيوط), soy-sauce 3 tbsp or coconut-aminos, sugar 1 tsp, water 2 tbsp]
- do: نسخّن الزيت دقيقتين ونسكبه بحذر على الوجه.
  add: [vegetable-oil 3 tbsp]
  timer: 2
  skill: [tasha]
  cue: يُسمع أزيزه على البصل.
