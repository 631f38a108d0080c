title: دجاج بالفرن بإكليل الجبل والبطاطس
aliases: [صينية دجاج إيطالية بالروزماري, Pollo al Forno con Patate]
about: صينية يوم الأحد، تتحمر فيها البطاطس بدهن الدجاج.
course: main
serves: 4
minutes: {prep: 15, cook: 60}
equipment: [فرن]
picture: roast golden
steps:
- do: نخلط زيت الزيتون والثوم وإكليل الجبل والمريمية وعصير الليمون والملح والفلفل.
  add: [olive-oil 5 tbsp, garlic 5 (مدقوق), fresh-rosemary 3, fresh-sage 5, lemon-juice 2 tbsp, salt 2 tsp, black-pepper 0.5 tsp]
- do: نقلّب فيه الدجاج والبطاطس، ونفردهما طبقة واحدة والجلد إلى أعلى.
  add: [chicken-thigh 1.2 kg, potato 900 g (فصوص)]
  skill: [marinate]
- do: نشويهما في فرن مسخّن مسبقًا على 200 درجة 60 دقيقة، ونقلّب البطاطس في منتصف المدة.
  timer: 60
  skill: [roast]
  cue: تتحمر البطاطس وتبلغ حرارة الدجاج 74 درجة.
