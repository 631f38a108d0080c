title: كيكة الشوكولاتة المجنونة
aliases: [الكيكة المجنونة, كيكة الكاكاو بالخل, كريزي كيك, كيكة شوكولاتة صيامي, Wacky Cake, Crazy Chocolate Cake]
about: كيكة داكنة رطبة تُخلط بالملعقة، ويرفعها الخل مع البيكربونات. لا يظهر طعم الخل بعد الخبز.
course: sweet
serves: 9
minutes: {prep: 10, cook: 32, wait: 30}
equipment: [فرن, قالب مربع 20 سم]
picture: cake dark square
steps:
- do: نسخّن الفرن على 175 درجة، ونبطّن القالب بورق زبدة.
  add: [baking-paper]
- do: ننخل الدقيق والكاكاو والبيكربونات في وعاء، ونخلط معها السكر والملح.
  add: [flour 190 g or gluten-free-flour, cocoa 30 g, baking-soda 1 tsp, sugar 190 g, salt 0.5 tsp]
- do: نصبّ الماء والزيت والفانيليا ونحرّك حتى تزول الكتل، ثم نقلّب الخل فيه بسرعة.
  add: [water 240 ml, vegetable-oil 80 ml, vanilla 1 tsp, vinegar 1 tbsp]
  skill: [mix-batter]
- do: نسكب الخليط في القالب دون انتظار، ونخبزه على 175 درجة 32 دقيقة.
  timer: 32
  skill: [bake]
  cue: يرتد وسطها عند لمسه ويخرج العود بلا عجين سائل.
- do: نتركها في القالب 30 دقيقة لأنها هشّة وهي ساخنة، ثم ننخل فوقها السكر البودرة ونقطعها.
  add: [powdered-sugar 1 tbsp optional]
  wait: 30
