title: صينية دجاج بالخضار
aliases: [دجاج بالخضار في الفرن, صينية فراخ بالخضار, وراك فراخ في الفرن, أفخاذ دجاج بالفرن, Chicken and Vegetable Tray Bake]
about: أفخاذ دجاج تتحمر فوق الخضار فتسقيها من عصارتها، في صينية واحدة.
course: main
serves: 4
minutes: {prep: 20, cook: 65}
equipment: [فرن, صينية واسعة]
picture: roast golden
steps:
- do: نخلط الزيت وعصير الليمون ومعجون الطماطم والثوم والبابريكا وبهارات الدجاج والملح.
  add: [olive-oil 4 tbsp, lemon-juice 3 tbsp, tomato-paste 1 tbsp, garlic 5 (مهروس), paprika 2 tsp, chicken-spice 2 tsp, salt 1.75 tsp]
  skill: [whisk]
- do: نقلّب البطاطس والجزر والبصل بنصف التتبيلة في الصينية، ونفرك الدجاج بالباقي ونضعه فوقها، ونصب الماء من الجانب.
  add: [potato 3 (أرباع), carrot 2 (أصابع), onion 2 (أرباع), chicken-thigh 1 kg (بالعظم والجلد), water 120 ml]
- do: نغطي الصينية ونخبزها في فرن مسخّن على 200 درجة 35 دقيقة.
  timer: 35
  skill: [bake]
  cue: تبدأ البطاطس تلين.
- do: نكشفها وندسّ الكوسا والفلفل الرومي بين القطع، ونشويها على 220 درجة 28 دقيقة.
  add: [zucchini 2 (قطع سميكة), bell-pepper 1 (مربعات)]
  timer: 28
  skill: [roast]
  cue: يتحمر الجلد ويبلغ اللحم 74 درجة قرب العظم.
