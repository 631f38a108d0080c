title: سندويتش بطاطس عمان
aliases: [براتا بطاطس عمان, براتا شيبس, Chips Oman Roll]
about: "لفافة الكافتيريات في عمان والإمارات: براتا وجبن ورقائق بطاطس حارة."
course: breakfast
serves: 2
minutes: {prep: 5, cook: 4}
picture: wrap golden
steps:
- do: نسخن البراتا في مقلاة دقيقة لكل وجه.
  add: [paratha 2]
  timer: 1
  skill: [toast]
  cue: تلين وتتبقع.
- do: ندهنها بالجبن ونفتت فوقها رقائق البطاطس ونرش الصلصة الحارة.
  add: [spread-cheese 4 tbsp or vegan-cream-cheese, potato-crisps 40 g (حارة), hot-sauce 2 tsp]
- do: نلفها بإحكام ونقدمها قبل أن تلين الرقائق.
